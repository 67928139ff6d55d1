import { compact, uniq } from 'es-toolkit';

import { EMBLEM_CIGAR } from '@/services/illustration/cigarGeometry';
import { createCigarSvg } from '@/services/illustration/cigarSvg';
import type { Formatter } from '@/services/locale/formatter';
import { calculateJournalTotals } from '@/services/statistics/journalTotals';
import { formatScore } from '@/services/tastings/phases';
import type { Tasting } from '@/services/tastings/tasting';
import { listKnownFacts, type Fact } from '@/services/tastings/tastingFacts';

import { html, trustMarkup, type Html } from './html';
import type { PdfDocument } from './pdfDocument';

function listTotals(tastings: readonly Tasting[], { t, formatNumber }: Formatter): Fact[] {
  const { tastingCount, brandCount, averageScore } = calculateJournalTotals(tastings);

  function describeCount(subject: 'tastings' | 'brands' | 'countries', count: number): Fact {
    return {
      label: t(`sharing.document.${subject}`, { count }),
      value: count > 0 ? formatNumber(count) : '',
    };
  }

  return listKnownFacts([
    describeCount('tastings', tastingCount),
    {
      label: t('sharing.document.averageScore'),
      value: averageScore === null ? null : formatScore(averageScore),
    },
    describeCount('brands', brandCount),
    describeCount('countries', uniq(compact(tastings.map(({ country }) => country))).length),
  ]);
}

function formatDateRange(tastings: readonly Tasting[], { formatLongDate }: Formatter): string {
  const dates = tastings.map(({ tastedOn }) => tastedOn).sort();
  const endpoints = uniq(compact([dates.at(0), dates.at(-1)]));
  return endpoints.map(formatLongDate).join(' – ');
}

function renderTotal({ label, value }: Fact): Html {
  return html`<div><strong>${value}</strong> <span class="label">${label}</span></div>`;
}

function renderIndexRow(tasting: Tasting, entryNumber: number, { formatDate }: Formatter): Html {
  return html`<tr>
    <td class="index-number">${entryNumber}</td>
    <td>
      <a href="#${tasting.id}">${tasting.brand} <strong>${tasting.name}</strong></a>
    </td>
    <td class="index-date">${formatDate(tasting.tastedOn)}</td>
    <td class="index-score">${formatScore(tasting.finalScore)}</td>
  </tr>`;
}

// The index refers to entry numbers: neither platform's renderer can resolve a link's page number.
function renderIndex(tastings: readonly Tasting[], formatter: Formatter): Html {
  const { t } = formatter;
  return html`<table class="index">
    <thead>
      <tr class="label">
        <th class="index-number">${t('sharing.document.number')}</th>
        <th>${t('sharing.document.cigar')}</th>
        <th class="index-date">${t('common.sortFields.date')}</th>
        <th class="index-score">${t('common.sortFields.score')}</th>
      </tr>
    </thead>
    <tbody>
      ${tastings.map((tasting, index) => renderIndexRow(tasting, index + 1, formatter))}
    </tbody>
  </table>`;
}

export function renderCover({ title, tastings }: PdfDocument, formatter: Formatter): Html {
  const emblem = createCigarSvg(EMBLEM_CIGAR, 'emblem', {});
  return html`<section>
    <header class="cover">
      <p class="label">${formatter.t('sharing.document.journal')}</p>
      <h1>${title}</h1>
      ${trustMarkup(emblem.markup)}
      <p class="cover-dates">${formatDateRange(tastings, formatter)}</p>
    </header>
    <div class="totals">${listTotals(tastings, formatter).map(renderTotal)}</div>
    ${renderIndex(tastings, formatter)}
  </section>`;
}
