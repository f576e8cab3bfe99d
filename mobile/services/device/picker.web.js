/**
 * The browser's own picker. expo-image-picker's web build decodes every picture before it tells that any was chosen,
 * and refuses the whole choice for one HEIC that the system has no type for.
 */
import { PICKABLE_TYPES } from './pickableTypes';

const INPUTS = {
  camera: { accept: 'image/*', capture: 'environment' },
  gallery: { accept: 'image/*', multiple: '' },
  // An .xls is offered so that it gets its explanation.
  sheet: { accept: '.csv,.tsv,.txt,.xlsx,.xlsm,.xls' },
  files: { accept: [...PICKABLE_TYPES, '.heic', '.xml'].join(), multiple: '' },
};

const describe = (blob) => ({ name: blob.name, size: blob.size, mimeType: blob.type, file: { blob } });

/**
 * WebKit opens a picker only inside the tap, so nothing may be awaited before this call. Nor may anything wait on its
 * answer: Safari before 16.4 does not tell that a picker was closed.
 */
export function openPicker(from) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(INPUTS[from])) input.setAttribute(name, value);
  // Safari may collect an input that is not in the page while its picker is still open.
  document.body.append(input);
  return new Promise((resolve) => {
    function answer() {
      resolve({ chosen: [...input.files].map(describe) });
      input.remove();
    }
    input.addEventListener('change', answer);
    input.addEventListener('cancel', answer);
    input.click();
  });
}

/** A page that was closed under its picker is told nothing of the choice. */
export const recoverChoice = async () => ({ chosen: [] });
