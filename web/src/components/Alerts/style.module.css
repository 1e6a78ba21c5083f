.columns {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-items: start;
    gap: 16px;

    @container page (min-width: 48rem) {
        grid-template-columns: minmax(0, 1fr) 22rem;
    }
}

.sidePanel {
    position: sticky;
    top: 16px;
}

.filters {
    display: flex;
    flex-wrap: wrap;
    gap: 10px;
}

.search {
    flex: 1 1 12rem;
    min-width: 0;
}

.levelBadge {
    display: inline-flex;
    align-items: center;
    gap: 0.25rem;
    padding: 0.125rem 0.625rem;
    border: 1px solid transparent;
    border-radius: 1rem;
    color: var(--wp-white);
    font-size: 0.8125rem;
    font-weight: 700;

    &[data-level='amber'] {
        background: var(--wp-amber);
        color: var(--wp-black);
    }

    &[data-level='red'] {
        background: var(--wp-red);
    }

    &[data-level='black'] {
        border-color: var(--wp-input-border);
        background: var(--wp-black);
    }
}

.typeOptions {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
    gap: 8px;
}

.levelOptions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-bottom: 4px;

    .option {
        flex: 1 1 auto;
        width: auto;
        gap: 8px;
    }
}

.option {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 48px;
    padding: 10px 12px;
    border-color: var(--wp-input-border);

    &:hover {
        background: var(--wp-hover);
    }

    &[data-checked] {
        border-color: var(--wp-primary);
        background: var(--wp-hover);
        box-shadow: inset 0 0 0 2px var(--wp-primary);
    }
}

.segments {
    padding: 0;
    background: var(--wp-card);
    box-shadow: inset 0 0 0 1px var(--wp-input-border);
}

.segment {
    display: grid;
    place-items: center;
    min-height: 3rem;
    padding-inline: 1rem;
    border-radius: 10px;
    color: var(--wp-text);
    font-size: 0.9375rem;

    &[data-active] {
        background: var(--wp-primary);
        color: var(--wp-on-primary);
    }
}

.lockScreen {
    min-height: 15rem;
    margin: 0;
    padding: 10px 10px 20px;
    border: 6px solid var(--wp-black);
    border-bottom: 0;
    border-radius: 36px 36px 0 0;
    background: linear-gradient(160deg, var(--wp-teal), var(--wp-green));

    &::before {
        display: block;
        width: 76px;
        height: 20px;
        margin-inline: auto;
        border-radius: 10px;
        background: var(--wp-black);
        content: '';
    }
}

.clock {
    margin-block: 4px 8px;
    color: var(--wp-white);
    font-size: 48px;
    font-weight: 500;
    line-height: 1.3;
    text-align: center;
}

.notification {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-items: start;
    gap: 10px;
    padding: 12px;
    border-radius: 18px;
    background: color-mix(in srgb, var(--wp-card) 92%, transparent);
    font-size: 0.875rem;
    line-height: 1.3;
}

.notificationTitle {
    font-weight: 700;
}

/* A lock screen shows about four lines until the notification is expanded. */
.notificationBody {
    display: -webkit-box;
    overflow: hidden;
    white-space: pre-line;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 4;
}

.recipients {
    display: flex;
    align-items: center;
    gap: 12px;

    > div {
        min-width: 0;
    }
}

.translations {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
    margin: 0;

    dt {
        color: var(--wp-secondary-text);
        font-size: 0.875rem;
    }

    dd {
        margin: 0;
        white-space: pre-line;
    }

    strong {
        display: block;
    }
}

.delivery {
    display: grid;
    gap: 6px;

    & + & {
        padding-top: 16px;
        border-top: 1px solid var(--wp-divider);
    }
}

.figure {
    font-size: 2rem;
    font-weight: 700;
    font-variant-numeric: tabular-nums;
    line-height: 1.1;
}

.counts {
    margin: 0;
    font-size: 0.9375rem;

    > div {
        display: flex;
        justify-content: space-between;
        gap: 12px;
        padding-top: 4px;
    }

    dt {
        color: var(--wp-secondary-text);
    }

    dd {
        margin: 0;
        font-weight: 700;
        font-variant-numeric: tabular-nums;
    }
}
