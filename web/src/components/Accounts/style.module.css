.qrCode {
    align-self: center;
    max-width: 100%;
    border: 1px solid var(--wp-divider);
    border-radius: 12px;
}

.secret {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    padding-left: 14px;
    border-radius: 10px;
    background: var(--wp-page);
    line-break: anywhere;
}
