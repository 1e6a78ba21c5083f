.columns,
.sideColumn {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-items: start;
    gap: 16px;
}

.sideColumn:empty {
    display: none;
}

@container page (min-width: 54rem) {
    .columns:has(> .sideColumn:not(:empty)) {
        grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
    }
}

.shortInput {
    max-width: 20rem;
}

.group {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;

    > legend {
        margin-bottom: 6px;
        padding: 0;
        font-size: 1.0625rem;
        font-weight: 700;
    }
}

.entry {
    display: flex;
    flex-wrap: wrap;
    justify-content: flex-end;
    gap: 4px 8px;
    padding-left: clamp(8px, 2vw, 16px);
    border-left: 3px solid var(--wp-mint);

    > :first-child {
        flex: 1 1 26rem;
        min-width: 0;
    }
}

.entryActions {
    display: flex;
    align-items: flex-start;

    button:disabled {
        background: none;
    }
}

.photo {
    width: min(100%, 24rem);
    aspect-ratio: 3 / 2;
    border-radius: 12px;
    background: var(--wp-page);
    object-fit: cover;
}

.conflict {
    scroll-margin-top: 12rem;
}

.comparison,
.figures {
    display: grid;
    gap: 12px;
    margin: 0;

    dt {
        color: var(--wp-secondary-text);
        font-size: 0.875rem;
    }

    dd {
        margin: 0;
        white-space: pre-line;
    }
}

.comparison {
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
    margin-top: 8px;

    > div {
        padding: 10px 14px;
        border-radius: 10px;
        background: var(--wp-page);
    }
}

.figures {
    display: flex;
    flex-wrap: wrap;
    column-gap: 32px;

    dd {
        font-weight: 700;
    }
}
