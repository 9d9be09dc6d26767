const path = require('node:path');

const FONT_FILES = {
  ...Object.fromEntries(
    ['Inter-Medium', 'Inter-SemiBold', 'Inter-Bold', 'Inter-ExtraBold'].map(family => [
      family,
      path.join(__dirname, `../src/assets/fonts/${family}.ttf`),
    ]),
  ),
  MaterialDesignIcons:
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

// On a phone a covered screen keeps its layout. In a browser it collapses, and its list would render every row.
const COVERED_SCREEN_STYLE = '[aria-hidden=true][style*="display: none"]{display:flex!important;visibility:hidden}';
// In a browser an inactive tab only lies behind the active one, where it is still painted and focusable.
const INACTIVE_TAB_STYLE = '[style*="z-index: -1"]>[aria-hidden=true]{visibility:hidden}';

/** The page that hosts the preview. It expects each font at `/fonts/<family>`. */
function renderPreviewPage({serverUrl, scriptUrl, styleSheetUrl}) {
  const fontFaces = Object.keys(FONT_FILES).map(
    family => `@font-face{font-family:${family};src:url(/fonts/${family})}`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Floorwright</title>
<meta name="viewport" content="width=device-width,initial-scale=1"><link rel="icon" href="data:,">
<style>${fontFaces.join('')}html,body,#root{height:100%;margin:0;overflow:hidden}#root{display:flex}${COVERED_SCREEN_STYLE}${INACTIVE_TAB_STYLE}</style>
<body><div id="root"></div><script>globalThis.previewServerUrl=${JSON.stringify(serverUrl)}</script>
<script src="${scriptUrl}"></script>${styleSheetUrl ? `<link rel="stylesheet" href="${styleSheetUrl}">` : ''}</body></html>`;
}

module.exports = {FONT_FILES, renderPreviewPage};
