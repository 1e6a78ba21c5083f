.searchForm {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-items: start;
    gap: 16px;
}

.countryCode {
    color: var(--wp-secondary-text);
}

.session {
    display: flex;
    flex-direction: column;
    gap: 16px;
    padding: clamp(12px, 2.5vw, 20px);
    border-radius: 12px;
    background: var(--wp-card);
}

.sessionBody {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px 20px;
}

.mapColumn {
    display: flex;
    flex-direction: column;
    gap: 8px;
}

/* Below the route, which is at 400. */
.mapColumn .plannedTrailPane {
    z-index: 350;
}

@container page (min-width: 46rem) {
    .searchForm {
        grid-template-columns: 15rem minmax(0, 1fr) auto;

        /* Level with the inputs, below their labels. */
        > button {
            margin-top: 1.75rem;
        }
    }

    .sessionBody {
        grid-template-columns: 22rem minmax(0, 1fr);
        grid-template-rows: auto 1fr;
    }

    .mapColumn {
        grid-area: 1 / 2 / 3;
    }
}

.lastPosition {
    padding: 16px;
    border-radius: 12px;
    background: linear-gradient(135deg, var(--wp-teal), var(--wp-green));
    color: var(--wp-white);

    button {
        --mantine-color-brand-light-color: var(--wp-white);
        --mantine-color-brand-light-hover: rgb(255 255 255 / 15%);
    }
}

.positionHeading {
    display: flex;
    align-items: center;
    gap: 4px;
    font-size: 0.875rem;
}

.positionValues {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    margin-block: 4px 12px;
}

.gridReference {
    font-size: clamp(1.25rem, 9vw, 2.25rem);
    font-weight: 700;
    line-height: 1.2;
}

.coordinates {
    font-size: 1.0625rem;
    font-weight: 500;
}

.age {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 8px 12px;
    border-radius: 8px;
    background: var(--wp-mint);
    color: var(--wp-black);
    font-weight: 700;

    &[data-stale='true'] {
        background: var(--wp-amber);
    }
}

.facts,
.legend {
    margin: 0;
    padding: 0;
    list-style: none;
}

.fact {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-items: center;
    gap: 12px;
    padding-block: 8px;
    line-height: 1.35;

    & + & {
        border-top: 1px solid var(--wp-divider);
    }

    &[data-tone='danger'] .factNote {
        color: var(--wp-danger-text);
        font-weight: 700;
    }
}

.factLabel,
.factNote {
    color: var(--wp-secondary-text);
    font-size: 0.875rem;
}

.factNote {
    display: inline-block;
}

.factValue {
    margin-right: 4px;
    font-size: 1.0625rem;
    font-weight: 700;
}

.legend {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 20px;
    color: var(--wp-secondary-text);
    font-size: 0.875rem;

    li {
        display: flex;
        align-items: center;
        gap: 6px;
    }

    li::before {
        content: '';
        flex: none;
        width: 12px;
        height: 12px;
        border-radius: 6px;
    }

    [data-symbol='position']::before {
        background: var(--wp-pink);
    }

    [data-symbol='start']::before {
        background: var(--wp-green);
    }

    [data-symbol='route']::before {
        width: 24px;
        height: 4px;
        background: var(--wp-recorded-line);
    }

    [data-symbol='gap']::before {
        width: 24px;
        height: 0;
        border-top: 3px dotted var(--wp-recorded-line);
        border-radius: 0;
    }

    [data-symbol='plan']::before {
        width: 24px;
        background: var(--wp-trail-line);
        opacity: 0.4;
    }
}
