.form {
    display: flex;
    flex-direction: column;
    gap: 16px;
}

.inputs {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.minutes {
    --input-section-color: var(--wp-secondary-text);
    width: 7.5rem;
}
