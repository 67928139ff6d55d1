.profile {
  display: flex;
  align-items: center;
  gap: 16px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
  font: 600 26px var(--serif);
  text-transform: uppercase;
}

.menu {
  padding-block: 0;
}

.menu-row {
  display: flex;
  align-items: center;
  gap: 14px;
  padding-block: 14px;
  color: var(--text);
  text-decoration: none;
}

.menu-row + .menu-row {
  border-top: 1px solid var(--separator);
}

.menu-row p {
  display: grid;
  flex: 1;
}

.menu-row .icon {
  color: var(--text-secondary);
}

a.menu-row:hover .icon:last-child {
  translate: 3px;
}

.menu-row .icon:first-child {
  box-sizing: content-box;
  padding: 7px;
  border-radius: 8px;
  background: var(--input-background);
  color: var(--primary);
}

.menu-row-danger,
.menu-row-danger .icon:first-child {
  color: var(--danger);
}

.policy {
  display: grid;
  align-items: start;
  gap: 16px 64px;
}

.policy h2 {
  margin-bottom: 8px;
}

@media screen and (width >= 900px) {
  .policy {
    grid-template-columns: 1fr 2fr;
  }

  .policy header {
    position: sticky;
    top: 32px;
  }

  .policy .button {
    align-self: start;
  }
}
