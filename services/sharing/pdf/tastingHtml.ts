import type { TFunction } from 'i18next';

import { createCigarSvg } from '@/services/illustration/cigarSvg';
import { joinCaption, type Formatter } from '@/services/locale/formatter';
import { listFlavourNames } from '@/services/tastings/flavours';
import { listPhaseNotes, type PhaseNote } from '@/services/tastings/phases';
import type { Tasting } from '@/services/tastings/tasting';
import { listTastingFacts, type Fact } from '@/services/tastings/tastingFacts';

import { renderPhaseChart, renderScoreRing } from './chartsHtml';
import { html, trustMarkup, type Html } from './html';

interface TastingEntry {
  tasting: Tasting;
  /** JPEG data. Null draws the illustration. */
  photoBase64: string | null;
  /** The position in an archive's index, from 1. Null in the PDF of a single tasting. */
  entryNumber: number | null;
}

// A span, because Prettier adds whitespace inside block elements and `pre-wrap` would print it.
function renderMultilineText(text: string): Html {
  return html`<span class="multiline">${text}</span>`;
}

function renderHeading(tasting: Tasting, { t, formatCountry, formatLongDate }: Formatter): Html {
  const pairing = tasting.pairing.trim();
  const caption = joinCaption(
    formatLongDate(tasting.tastedOn),
    pairing && t('detail.pairedWith', { pairing }),
    tasting.isFavourite && t('sharing.favourite'),
  );

  return html`<header class="heading">
    <div>
      <p class="label">${joinCaption(tasting.brand, formatCountry(tasting.country))}</p>
      <h1>${tasting.name}</h1>
      <p class="caption">${caption}</p>
    </div>
    ${tasting.finalScore !== null && renderScoreRing(tasting.finalScore)}
  </header>`;
}

function renderImage({ tasting, photoBase64 }: TastingEntry, { lengthUnit }: Formatter): Html {
  if (photoBase64 !== null) {
    return html`<img class="photo" alt="" src="data:image/jpeg;base64,${photoBase64}" />`;
  }
  const { markup } = createCigarSvg(tasting, `cigar-${tasting.id}`, { rulerUnit: lengthUnit });
  return html`<div class="illustration">${trustMarkup(markup)}</div>`;
}

function renderFact({ label, value }: Fact): Html {
  return html`<div>
    <dt class="label">${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderPhase({ phase, score, flavours, notes }: PhaseNote, t: TFunction): Html {
  const flavourNames = joinCaption(...listFlavourNames(flavours, t));
  const text = notes.trim();
  if (score === null && flavourNames === '' && text === '') return html``;

  return html`<section class="row">
    <h2>${t(`phases.${phase}.name`)} <strong>${score ?? ''}</strong></h2>
    <p>
      ${text !== '' && renderMultilineText(text)}
      ${flavourNames !== '' && html`<span class="flavours">${flavourNames}</span>`}
    </p>
  </section>`;
}

export function renderTasting(entry: TastingEntry, formatter: Formatter): Html {
  const { tasting, entryNumber } = entry;
  const { t } = formatter;
  const facts = listTastingFacts(tasting, formatter);
  const description = tasting.overall.trim();

  return html`<article id="${tasting.id}">
    <p class="running-head">
      <span>${t('sharing.document.journal')}</span>
      ${entryNumber !== null && html`<strong>${t('sharing.document.number')} ${entryNumber}</strong>`}
    </p>
    ${renderHeading(tasting, formatter)}
    <div class="overview">
      ${renderImage(entry, formatter)}
      ${facts.length > 0 && html`<dl class="facts">${facts.map(renderFact)}</dl>`}
    </div>
    ${description !== '' && html`<p class="description">${renderMultilineText(description)}</p>`}
    ${tasting.finalScore !== null && renderPhaseChart(tasting.phases, t)}
    ${listPhaseNotes(tasting.phases).map((note) => renderPhase(note, t))}
  </article>`;
}
