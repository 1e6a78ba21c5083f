.cards {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;

    @container page (min-width: 48rem) {
        grid-template-columns: repeat(2, minmax(0, 1fr));
    }
}

.card {
    display: flex;
    flex-direction: column;
    gap: 16px;
    padding: clamp(16px, 2.5vw, 24px);
    border-radius: 12px;
    background: var(--wp-card);
}

.heading {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 14px;
}

.title {
    flex: 1 1 9rem;
    min-width: 0;
}

.facts {
    display: flex;
    flex-wrap: wrap;
    gap: 12px 32px;
    margin: 0;

    dt {
        color: var(--wp-secondary-text);
        font-size: 0.875rem;
    }

    dd {
        margin: 0;
        font-weight: 700;
        font-variant-numeric: tabular-nums;
    }
}

.error {
    display: block;
    margin-top: 8px;
    font-size: 0.8125rem;
    overflow-wrap: anywhere;
}

.pollButton {
    align-self: flex-start;
    margin-top: auto;
}
