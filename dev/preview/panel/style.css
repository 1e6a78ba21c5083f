.preview {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    gap: 32px;
    justify-content: center;
    padding: 24px;
    overflow: auto;
    background: #e4ecea;
    color: #0d0e0e;
    font:
        14px 'DM Sans',
        sans-serif;
}
.preview > iframe {
    width: 390px;
    height: min(844px, calc(100vh - 68px));
    min-height: 568px;
    border: 10px solid #0d0e0e;
    border-radius: 32px;
}
.panel {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
    gap: 12px;
    align-content: start;
    flex: 1;
    max-width: 680px;
}
.panel header,
.panel .log {
    grid-column: 1 / -1;
}
.panel section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 16px;
    border-radius: 12px;
    background: #fff;
}
.panel :is(h1, h2, p, ol) {
    margin: 0;
    padding: 0;
}
.panel h2 {
    font-size: 17px;
}
.panel p {
    color: #55646a;
}
.panel label,
.panel .row {
    display: flex;
    align-items: center;
    gap: 6px;
}
.panel label {
    justify-content: space-between;
    white-space: nowrap;
}
.panel .row {
    flex-wrap: wrap;
}
.panel :is(button, select, input[type='number']),
.panel ::file-selector-button {
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    background: #ddf3ee;
    color: #264653;
    font: inherit;
}
.panel button {
    font-weight: 700;
    cursor: pointer;
}
.panel input[type='number'] {
    width: 84px;
}
.panel input[type='file'] {
    width: 190px;
}
.panel ol {
    max-height: 240px;
    overflow: auto;
    list-style: none;
    line-height: 1.7;
    overflow-wrap: anywhere;
}
.panel b {
    color: #207665;
}
.panel img {
    display: block;
    max-height: 200px;
    border-radius: 8px;
}
