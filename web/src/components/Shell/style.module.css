/* A container query in rem follows the text size, so enlarged text gets the narrow layout. */
.shell {
    container: shell / inline-size;
    display: flex;
    flex-wrap: wrap;
    align-content: flex-start;
    min-height: 100dvh;
}

.topBar {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
    padding: 10px 8px 10px 16px;
    border-radius: 0 0 16px 16px;
    background: var(--wp-teal);
}

.burger {
    --burger-size: 24px;
    --burger-line-size: 2px;
    width: 48px;
    height: 48px;
    padding: 12px;
}

.sideColumn {
    position: sticky;
    top: 0;
    display: none;
    flex-direction: column;
    width: 15.5rem;
    height: 100dvh;
    padding: 12px;
    overflow-y: auto;
    border-radius: 0 20px 20px 0;
    background: var(--wp-teal);
}

.sideBrand {
    padding: 16px 10px 28px;
}

.main {
    container: page / inline-size;
    display: flex;
    flex: 1 1 0;
    flex-direction: column;
    gap: 16px;
    min-width: 0;
    max-width: 90rem;
    margin-inline: auto;
    padding: 24px 16px 40px;
}

@container shell (min-width: 56rem) {
    .topBar {
        display: none;
    }

    .sideColumn {
        display: flex;
    }

    .main {
        gap: 20px;
        padding: 32px 32px 48px;
    }
}

.drawer {
    display: flex;
    flex-direction: column;
    background: var(--wp-teal);
}

.drawerHeader {
    padding: 10px 8px 10px 22px;
    background: var(--wp-teal);
}

.drawerBody {
    display: flex;
    flex: 1;
    padding: 12px;
}

.drawerClose,
.drawerClose:hover {
    background: none;
    color: var(--wp-white);
}

.sidebar {
    display: flex;
    flex: 1;
    flex-direction: column;
    justify-content: space-between;
    gap: 24px;
    min-width: 0;
    color: var(--wp-white);
}

.links {
    display: grid;
    gap: 4px;
}

.link {
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    min-height: 3rem;
    padding: 6px 12px;
    border: 0;
    border-radius: 10px;
    background: none;
    color: inherit;
    font: inherit;
    font-weight: 500;
    text-align: start;
    text-decoration: none;
    cursor: pointer;

    &:hover,
    &:active {
        background: rgb(255 255 255 / 10%);
    }

    &:focus-visible {
        outline: 2px solid var(--wp-lime);
    }

    &[aria-current='page'] {
        background: var(--wp-mint);
        color: var(--wp-black);
        font-weight: 700;
    }
}

.accountLinks {
    border-top: 1px solid rgb(255 255 255 / 18%);
    font-size: 0.9375rem;
}

.account {
    padding: 16px 12px 10px;
    font-size: 0.875rem;
    overflow-wrap: anywhere;
}

.role {
    color: var(--wp-mint);
    font-size: 1rem;
    font-weight: 700;
}
