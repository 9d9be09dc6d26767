import {MAX_SIGNATURE_PATH_LENGTH, SIGNATURE_HEIGHT, SIGNATURE_WIDTH} from '../../domain/signature.ts';

/**
 * Runs in the customer's browser while the quote is open. It reports the view itself, because
 * mail scanners and link previews also request the page.
 */
export const PAGE_SCRIPT = `
const form = document.getElementById('accept-form');
const pad = document.getElementById('signature-pad');
const signatureError = document.getElementById('signature-error');
const pathInput = form.elements.path;

function setPath(path) {
  if (path.length <= ${MAX_SIGNATURE_PATH_LENGTH}) {
    pathInput.value = path;
    pad.querySelector('path').setAttribute('d', path);
  }
}

function scaleCoordinate(fraction, maximum) {
  return Math.round(Math.min(Math.max(fraction, 0), 1) * maximum);
}

function appendPoint(command, event) {
  const bounds = pad.getBoundingClientRect();
  const x = scaleCoordinate((event.clientX - bounds.left) / bounds.width, ${SIGNATURE_WIDTH});
  const y = scaleCoordinate((event.clientY - bounds.top) / bounds.height, ${SIGNATURE_HEIGHT});
  setPath(pathInput.value + command + x + ' ' + y);
}

pad.addEventListener('pointerdown', event => {
  pad.setPointerCapture(event.pointerId);
  signatureError.hidden = true;
  appendPoint('M', event);
});
pad.addEventListener('pointermove', event => {
  if (pad.hasPointerCapture(event.pointerId)) {
    appendPoint('L', event);
  }
});
document.getElementById('clear-signature').addEventListener('click', () => setPath(''));
form.addEventListener('submit', event => {
  if (!pathInput.value.includes('L')) {
    event.preventDefault();
    signatureError.hidden = false;
  }
});

setPath(pathInput.value);
navigator.sendBeacon(form.dataset.viewPath);
`;
