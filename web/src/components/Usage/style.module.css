.chart {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    gap: 8px;
    padding-top: 8px;
    color: var(--wp-secondary-text);
    font-size: 0.875rem;
    font-variant-numeric: tabular-nums;
}

.countAxis {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    line-height: 0;
    text-align: right;
}

.bars {
    display: flex;
    height: 220px;
    margin: 0;
    padding: 0;
    border-top: 1px solid var(--wp-divider);
    border-bottom: 1px solid var(--wp-input-border);
    background: linear-gradient(var(--wp-divider) 0 0) center / 100% 1px no-repeat;
    list-style: none;
}

.day {
    display: flex;
    flex: 1;
    align-items: flex-end;
    justify-content: center;

    span {
        width: 72%;
        border-radius: 4px 4px 0 0;
        background: var(--wp-link);
    }

    &:hover {
        background: var(--wp-icon-tile);
    }
}

.dayAxis {
    display: flex;
    grid-column: 2;
    justify-content: space-between;
    gap: 8px;
}

.tables {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;

    @container page (min-width: 48rem) {
        grid-template-columns: repeat(2, minmax(0, 1fr));

        > :last-child {
            grid-column: 1 / -1;
        }
    }
}

.table {
    font-variant-numeric: tabular-nums;

    :is(th, td):not(:first-child) {
        text-align: right;
    }

    th {
        padding-bottom: 8px;
    }

    tr:has([aria-pressed='true']) {
        background: var(--wp-icon-tile);
        font-weight: 700;
    }
}

.eventButton {
    width: 100%;
    min-height: 48px;
    font: inherit;
    overflow-wrap: anywhere;

    &:hover {
        text-decoration: underline;
    }
}
