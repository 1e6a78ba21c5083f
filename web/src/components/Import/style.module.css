.columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 24rem), 1fr));
    align-items: start;
    gap: 16px;
}

.dropArea {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 12px;
    padding: 24px 12px;
    border: 2px dashed var(--wp-input-border);
    border-radius: 12px;
    text-align: center;
    overflow-wrap: anywhere;
}

.columnList {
    margin: 0;
    padding: 0;
    list-style: none;

    li {
        padding-block: 10px;
        border-top: 1px solid var(--wp-divider);
    }

    code {
        padding: 1px 6px;
        border-radius: 6px;
        background: var(--wp-page);
        font-size: 0.875rem;
        overflow-wrap: anywhere;
    }
}

.counts {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 7rem), 1fr));
    gap: 12px;
    margin: 0;

    dt {
        color: var(--wp-secondary-text);
        font-size: 0.875rem;
    }

    dd {
        margin: 0;
        font-size: 2rem;
        font-weight: 700;
        line-height: 1.2;
    }
}
