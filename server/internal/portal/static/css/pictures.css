.picture,
.cedar {
  background: radial-gradient(farthest-corner at 50% 15%, var(--cedar-light), var(--cedar-dark));
  color: var(--cedar-text);
}

.picture {
  position: relative;
  overflow: hidden;
  border-radius: var(--radius-card);
}

.picture img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.picture .cigar {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 78%;
  transform: translate(-50%, -50%);
}

.cigar {
  filter: drop-shadow(0 4px 4px rgb(23 17 13 / 30%));
}

.cigar use {
  clip-path: url('#outline-parejo');
}

[data-shape='torpedo'] use {
  clip-path: url('#outline-torpedo');
}

:is([data-shape='perfecto'], [data-shape='figurado']) use {
  clip-path: url('#outline-perfecto');
}

[data-shape='tuscan'] use {
  clip-path: url('#outline-tuscan');
}

.cigar-wrapper {
  fill: var(--wrapper);
}

.cigar-seams {
  fill: none;
  stroke: rgb(0 0 0 / 18%);
  stroke-width: 0.7;
}

.cigar-band {
  fill: var(--band);
  stroke: var(--gold);
  stroke-width: 4;
}

.cigar-emblem {
  fill: none;
  stroke: var(--gold);
  stroke-width: 2.5;
}

:root {
  --gold: #ddb65a;
}

:root,
[data-colour='colorado'] {
  --wrapper: #83482a;
}

[data-colour='claro'] {
  --wrapper: #b98a52;
}

[data-colour='colorado-claro'] {
  --wrapper: #9c6535;
}

[data-colour='colorado-maduro'] {
  --wrapper: #653720;
}

[data-colour='maduro'],
[data-colour=''][data-shape='tuscan'] {
  --wrapper: #47281a;
}

[data-colour='oscuro'] {
  --wrapper: #2c1b14;
}

:root,
.band-0 {
  --band: #8e1f1f;
}

.band-1 {
  --band: #33201a;
}

.band-2 {
  --band: #1f4636;
}

.band-3 {
  --band: #1f3350;
}

.band-4 {
  --band: #a8501e;
}

.band-5 {
  --band: #5c1f3a;
}

.band-6 {
  --band: #1f4f55;
}

.band-7 {
  --band: #e9dfc6;
}
