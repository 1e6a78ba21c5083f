.form {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-end;
    gap: 12px;
}

.field {
    flex: 1 1 16rem;
    min-width: 0;
}

.input:not(:placeholder-shown) {
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
}

.result {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 10px;
    min-height: 20rem;
    padding: 32px 16px;
    border-radius: 12px;
    background: var(--wp-card);
    font-size: 1.25rem;
    text-align: center;
    overflow-wrap: anywhere;

    &[data-tone='success'] {
        background: var(--wp-green);
        color: var(--wp-white);
    }

    &[data-tone='warning'] {
        background: var(--wp-amber);
        color: var(--wp-black);
    }

    &[data-tone='danger'] {
        background: var(--wp-red);
        color: var(--wp-white);
    }
}

.resultIcon {
    display: flex;
    padding: 16px;
    border: 4px solid currentcolor;
    border-radius: 50%;
}

.resultTitle {
    margin: 0;
    font-size: clamp(1.75rem, 6vw, 3rem);
    line-height: 1.15;
}

.code {
    margin-top: 6px;
    padding: 4px 16px;
    border: 2px dashed currentcolor;
    border-radius: 10px;
    font-weight: 700;
    letter-spacing: 0.1em;
}
