/* It covers the page of an expired session, including that page's open dialogs. */
.page {
    container: signIn / inline-size;
    position: fixed;
    inset: 0;
    z-index: 1000;
    display: flex;
    flex-wrap: wrap;
    align-content: flex-start;
    overflow-y: auto;
    background: var(--wp-page);
}

.hero {
    display: flex;
    flex-direction: column;
    width: 100%;
    padding: 20px 16px;
    overflow: hidden;
    border-radius: 0 0 16px 16px;
    background: var(--wp-teal);
}

.tagline,
.artwork {
    display: none;
}

.main {
    display: grid;
    flex: 1;
    grid-template-columns: minmax(0, 28rem);
    place-content: center;
    min-width: 0;
    padding: 24px 16px;
}

.form {
    display: flex;
    flex-direction: column;
    gap: 16px;
    padding: clamp(16px, 4vw, 36px);
    border-radius: 12px;
    background: var(--wp-card);
}

@container signIn (min-width: 56rem) {
    .hero {
        width: 44%;
        min-height: 100dvh;
        padding: 48px 48px 0;
        border-radius: 0 20px 20px 0;
    }

    .tagline {
        display: block;
        margin: auto 0;
        padding-block: 32px;
        color: var(--wp-white);
        font-size: 2.25rem;
        font-weight: 700;
        letter-spacing: -0.02em;
        line-height: 1.15;
    }

    .artwork {
        display: block;
        width: calc(100% + 96px);
        max-height: 58dvh;
        margin-inline: -48px;
    }
}
