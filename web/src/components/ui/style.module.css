.badge,
.emptyStateIcon,
.iconTile,
.notice {
    background: color-mix(in srgb, var(--wp-divider) 60%, var(--wp-card));
    color: var(--wp-text);

    &[data-tone='success'] {
        background: var(--wp-icon-tile);
        color: var(--wp-icon);
    }

    &[data-tone='warning'] {
        background: var(--wp-warning-tile);
        color: var(--wp-warning-text);
    }

    &[data-tone='danger'] {
        background: var(--wp-danger-tile);
        color: var(--wp-danger-text);
    }
}

.icon {
    flex: none;
    fill: currentColor;
}

.iconTile {
    display: inline-grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: 10px;

    .icon {
        max-width: 26px;
        max-height: 26px;
    }
}

.badge {
    display: inline-flex;
    align-items: center;
    gap: 0.25rem;
    padding: 0.1875rem 0.625rem;
    border-radius: 1rem;
    font-size: 0.8125rem;
    font-weight: 700;
}

.notice {
    display: flex;
    gap: 12px;
    padding: 14px 16px;
    border: 1px solid color-mix(in srgb, currentColor 20%, transparent);
    border-radius: 12px;
}

.noticeTitle {
    font-weight: 700;
    line-height: 1.375;
}

.noticeText {
    color: var(--wp-text);
    font-size: 0.9375rem;
}

.pageHeader {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-end;
    justify-content: space-between;
    gap: 12px 24px;
}

.pageHeading {
    flex: 1 1 20rem;
    min-width: 0;

    h1 {
        font-size: clamp(1.25rem, 9vw, 2rem);
        letter-spacing: -0.015em;
    }
}

.backLink {
    display: inline-flex;
    align-items: center;
    gap: 0.375rem;
    min-height: 48px;
    margin-top: -14px;
    color: var(--wp-link);
    font-weight: 700;
    text-decoration: none;

    &:hover {
        text-decoration: underline;
    }
}

.panel,
.rowList,
.emptyState {
    min-width: 0;
    border-radius: 12px;
    background: var(--wp-card);
}

.panel {
    display: flex;
    flex-direction: column;
    gap: 16px;
    padding: clamp(16px, 2.5vw, 24px);
}

.rowList {
    margin: 0;
    padding: 0;
    overflow: hidden;
    list-style: none;

    > li + li {
        border-top: 1px solid var(--wp-divider);
    }
}

.row {
    display: flex;
    align-items: center;
    gap: 14px;
    min-height: 64px;
    padding: 12px clamp(16px, 2.5vw, 20px);
    color: inherit;
    text-decoration: none;
}

a.row {
    outline-offset: -2px;

    &:hover,
    &:active {
        background: var(--wp-hover);
    }

    > .icon {
        color: var(--wp-secondary-text);
    }
}

.rowBody {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 16px;
    min-width: 0;
}

.rowText {
    flex: 1 1 14rem;
    min-width: 0;
}

.rowTitle {
    font-weight: 700;
    line-height: 1.35;
}

.rowDescription {
    color: var(--wp-secondary-text);
    font-size: 0.875rem;
}

.rowTrailing {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    min-width: 0;
}

.emptyState {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 8px;
    padding: 48px 20px;
    text-align: center;

    > * {
        max-width: 100%;
    }
}

.emptyStateIcon {
    display: grid;
    place-items: center;
    margin-bottom: 8px;
    padding: 20px;
    border-radius: 50%;
}

.emptyStateAction {
    margin-top: 12px;
}

.toast {
    padding-inline-start: 12px;
    border: 1px solid var(--wp-divider);
}

.toastIcon {
    width: auto;
    height: auto;
    background: none;
}

.toast .toastText {
    color: var(--wp-text);
    font-size: 1rem;
    font-weight: 500;
}

.localizedText {
    container: localizedText / inline-size;
}

.translations {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;

    &:not(:last-child) {
        margin-bottom: 4px;
    }
}

@container localizedText (min-width: 48rem) {
    .translations {
        grid-template-columns: repeat(3, minmax(0, 1fr));
    }
}

.translation {
    padding-block: 0.625rem;
}

.languageTag {
    align-items: flex-start;
    padding-top: 0.8125rem;
    color: var(--wp-link);
    font-size: 0.8125rem;
    font-weight: 700;
    pointer-events: none;
}

.brand {
    display: flex;
    align-items: center;
    gap: 12px;
    color: var(--wp-white);
}

.brandName {
    font-size: 22px;
    font-weight: 700;
    letter-spacing: -0.01em;
    line-height: 1.1;
}

.brandCaption {
    color: var(--wp-mint);
    font-size: 14px;
    font-weight: 500;
    line-height: 1.3;
}

.fieldGrid {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 11rem), 1fr));
    align-items: start;
    gap: 16px;
}

.actionBar {
    position: sticky;
    bottom: 8px;
    z-index: 2;
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 10px;
    padding: 10px 12px 10px 16px;
    border: 1px solid var(--wp-divider);
    border-radius: 12px;
    background: var(--wp-card);
    box-shadow: 0 4px 24px rgb(0 0 0 / 14%);
}
