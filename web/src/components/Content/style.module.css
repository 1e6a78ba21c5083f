.tiles {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(100%, 18rem), 1fr));
    gap: 12px;
}

.tile {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-items: center;
    gap: 14px;
    padding: 16px;
    border-radius: 12px;
    background: var(--wp-card);
    color: inherit;
    text-decoration: none;

    &:hover,
    &:active {
        background: var(--wp-hover);
        box-shadow: 0 2px 12px rgb(0 0 0 / 10%);
    }
}

.tileTitle {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0 8px;
    font-size: 1.0625rem;
    font-weight: 700;
}

.searchIcon {
    color: var(--wp-secondary-text);
    pointer-events: none;
}
