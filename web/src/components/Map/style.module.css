.frame {
    position: relative;
    z-index: 0;
    display: grid;
    flex: 1;
    min-height: min(30rem, 75dvh);
    overflow: hidden;
    border: 1px solid var(--wp-divider);
    border-radius: 12px;
}

.frame .map {
    z-index: 0;
    background: var(--wp-sea);
    font-family: inherit;

    :global(.leaflet-control-scale-line) {
        border-color: var(--wp-text);
        background: color-mix(in srgb, var(--wp-card) 80%, transparent);
        color: var(--wp-text);
        font-size: 0.75rem;
        text-shadow: none;
    }
}

.frame[data-picking='true'] .map {
    cursor: crosshair;
}

/* Below the tiles, which are at 200. */
.frame .terrainPane {
    z-index: 150;
}

.buttons {
    position: absolute;
    top: 10px;
    right: 10px;
    display: grid;
    gap: 6px;
}

.caption {
    position: absolute;
    right: 0;
    bottom: 0;
    padding: 2px 8px;
    border-top-left-radius: 8px;
    background: color-mix(in srgb, var(--wp-card) 88%, transparent);
    color: var(--wp-secondary-text);
    font-size: 0.75rem;
}

.coverageNotice {
    position: absolute;
    bottom: 48px;
    inset-inline: 16px;
    z-index: 400;
    color: var(--wp-text);
    font-size: 0.875rem;
    text-align: center;
    pointer-events: none;
}

.frame .label {
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
    box-shadow: none;
    color: var(--wp-text);
    font-size: 12px;

    &::before {
        content: none;
    }
}

.frame .peakLabel {
    display: flex;
    align-items: center;
    gap: 4px;
    margin-left: -4px;
    text-shadow:
        0 0 2px var(--wp-land),
        0 0 4px var(--wp-land);

    &::before {
        content: '';
        position: static;
        width: 8px;
        height: 8px;
        margin: 0;
        border: 0;
        background: currentColor;
        clip-path: polygon(50% 0, 100% 100%, 0 100%);
    }
}

.frame .postLabel {
    z-index: 1;
    margin-left: 7px;
    padding: 0 5px;
    border-radius: 4px;
    background: var(--wp-teal);
    color: var(--wp-lime);
    font-size: 11px;
    font-weight: 700;

    /* The dot is the post's position; the plate is beside it. */
    &::before {
        content: '';
        top: 50%;
        left: -11px;
        width: 8px;
        height: 8px;
        margin: -4px 0 0;
        border: 2px solid var(--wp-teal);
        border-radius: 50%;
        background: var(--wp-lime);
    }
}

.marker {
    border: 3px solid var(--wp-white);
    border-radius: 50%;
    box-shadow: 0 1px 4px rgb(0 0 0 / 45%);
}

.positionMarker {
    background: var(--wp-pink);
}

.startMarker {
    background: var(--wp-green);
}

.vertexMarker {
    border-color: var(--wp-teal);
    background: var(--wp-white);
}

.selectedVertexMarker {
    border-color: var(--wp-teal);
    background: var(--wp-amber);
}
