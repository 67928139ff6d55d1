.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px 8px;
}

.toolbar nav {
  margin-left: auto;
}

.search {
  position: relative;
  flex: 1 1 200px;
  max-width: 614px;
}

.search input {
  padding-left: 46px;
}

.search .button {
  position: absolute;
  inset: 0 auto 0 0;
  width: 48px;
  padding: 0;
}

.pagination {
  justify-content: center;
  margin-top: 12px;
}

.entries {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 22rem), 1fr));
  gap: clamp(8px, 1.4vw, 20px);
}

.entry {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-content: start;
  align-items: center;
  gap: 12px;
  padding: 14px;
  color: inherit;
  text-decoration: none;
}

a.entry:hover {
  background: var(--input-background);
}

.entry-text {
  display: grid;
  gap: 2px;
}

.entry h2 {
  font-size: 1.125rem;
}

.entry .picture {
  width: 64px;
  aspect-ratio: 1;
  border-radius: var(--radius-input);
}

/* A thumbnail shows the cigar's head and band on the diagonal. */
.entry .cigar {
  width: 180%;
  transform: translate(-50%, -50%) rotate(-45deg) translateX(-20%);
}

.entry .score small {
  margin-right: 2px;
  color: var(--text-secondary);
  font-size: 1.125rem;
  font-weight: 400;
}

.entry-notes {
  grid-column: 1 / -1;
  padding-top: 10px;
  border-top: 1px solid var(--separator);
  font-family: var(--serif);
}

@media (width < 760px) {
  .toolbar nav {
    width: 100%;
  }

  .toolbar nav .chip {
    flex: auto;
  }

  .pagination [rel] {
    display: none;
  }
}

/* With room for several columns, a tasting's picture spans the top of its card. */
@media (width >= 760px) {
  .gallery {
    grid-template-columns: repeat(auto-fill, minmax(17rem, 1fr));
  }

  .gallery .entry {
    grid-template-columns: 1fr auto;
    height: 100%;
    padding: 8px 8px 16px;
  }

  .gallery .picture {
    grid-column: 1 / -1;
    width: 100%;
    aspect-ratio: 16 / 9;
    border-radius: 10px;
  }

  .gallery .cigar {
    width: 80%;
    transform: translate(-50%, -50%) rotate(-14deg);
  }

  .gallery .entry-text {
    padding-left: 8px;
  }

  .gallery h2 {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .gallery .score {
    align-self: start;
    padding: 14px 8px 0 0;
    font-size: 2rem;
  }
}
