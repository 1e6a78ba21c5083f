:global(body) {
    background: var(--wp-page);
    overflow-wrap: break-word;
}

/* A label wraps instead of being cut off at large text sizes. */
.button {
    align-content: center;
    height: auto;
    min-height: 3rem;
    max-width: 100%;
    padding-block: 0.5rem;
    font-weight: 700;
}

.buttonLabel {
    white-space: normal;
    line-height: 1.25;
}

.choice:not(:checked),
.choiceIndicator:not([data-checked]) {
    border: 2px solid var(--wp-input-border);
}

/* Extends the target to 48 px without changing the layout. */
.choiceLabel {
    margin-block: -0.75rem;
    padding-block: 0.75rem;
}

.input {
    --input-height-md: 3rem;
}

.input[data-error] :is(input, select, textarea) {
    --input-color: var(--wp-text);
    --input-placeholder-color: var(--wp-secondary-text);
}

.input[data-variant='default']:not([data-error]) {
    --input-bd: var(--wp-input-border);
}

.input:focus-within input,
.input:focus-within textarea,
.input:focus-within select {
    border-color: var(--input-bd-focus);
}

.input:focus-within {
    border-radius: var(--mantine-radius-md);
    outline: 2px solid var(--input-bd-focus);
    outline-offset: -1px;
}

.inputLabel {
    margin-bottom: 0.25rem;
    font-size: 0.9375rem;
    font-weight: 600;
}

.modalTitle {
    font-size: 1.25rem;
    font-weight: 700;
    line-height: 1.3;
}

.menuItem {
    min-height: 3rem;
    font-size: 1rem;
}

.tableHeading {
    color: var(--wp-secondary-text);
    font-weight: 600;
}
