/** A string, because `expo start --no-dev` does not serve imported CSS files. */
export const BROWSER_STYLES = `
  .dev-layout,
  .dev-phone {
    display: flex;
    flex: 1;
    min-width: 0;
  }
  .dev-phone {
    flex-direction: column;
    overflow: hidden;
  }
  .dev-panel {
    display: none;
  }

  @media (min-width: 760px) {
    .dev-layout {
      align-items: center;
      justify-content: center;
      gap: 28px;
      background: #e4ded7;
    }
    .dev-phone {
      flex: none;
      width: 390px;
      height: min(844px, 100%);
      border-radius: 24px;
      box-shadow: 0 0 0 6px #2b2623;
    }
    .dev-panel {
      display: block;
      width: 300px;
      max-height: min(844px, 100%);
      overflow-y: auto;
      font:
        13px/1.5 system-ui,
        sans-serif;
      color: #4d4239;
    }
  }

  .dev-panel h2 {
    margin: 14px 0 4px;
    font-size: 13px;
  }
  .dev-panel p,
  .dev-panel ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  .dev-panel label {
    display: flex;
    justify-content: space-between;
    margin: 2px 0;
  }
  .dev-panel button {
    margin: 2px 4px 2px 0;
  }
  .dev-panel textarea {
    box-sizing: border-box;
    width: 100%;
  }
  .dev-panel img {
    display: block;
    width: 96px;
    margin-bottom: 6px;
  }

  /*
   * A covered screen keeps its layout, as it does on a phone. Under the router's "display: none",
   * FlashList measures every row as 0 high, mounts them all and loses its scroll position.
   */
  .dev-phone [style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }
`;
