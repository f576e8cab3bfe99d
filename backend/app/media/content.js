/** Judges an upload by its content, whatever its name or label says. */
import { open } from 'node:fs/promises';

import { Refusal } from '../http/answers.js';

// Room for the licence that some e-invoices carry ahead of their first element.
const HEAD_BYTES = 16 * 1024;
const HEIC_BOXES_BEFORE_PIXELS = 20;

export const unsupported = () => new Refusal('file_unsupported', { field: 'file' });

const begins = (signature) => (head) => signature.test(head.toString('latin1'));

/** A data file such as an e-invoice. A page or a drawing may be XML too, but it is no one's bill. */
function isXmlData(head) {
  const encoding = { fffe: 'utf-16le', feff: 'utf-16be' }[head.toString('hex', 0, 2)] ?? 'utf-8';
  const text = new TextDecoder(encoding).decode(head).trimStart();
  const elements = text.replace(/<\?.*?\?>|<!--.*?-->|<!DOCTYPE[^>]*>/gs, '');
  const [, root, attributes] = /^\s*<(?:[\w.-]+:)?([\p{L}_][^\s/>]*)([^>]*)/u.exec(elements) ?? [];
  if (!root || /^(html|svg)$/i.test(root)) return false;
  return text.startsWith('<?xml') || attributes.includes('xmlns');
}

const JUDGES = [
  ['image/jpeg', begins(/^\xff\xd8\xff/)],
  ['image/png', begins(/^\x89PNG\r\n/)],
  ['image/webp', begins(/^RIFF.{4}WEBP/s)],
  ['image/heic', begins(/^.{4}ftyp(.{4}){0,12}?hei[cxms]/s)],
  ['application/xml', isXmlData],
  // Scanners and mail gateways put lines of text first, and viewers look past a kilobyte of them.
  // Control characters there mean an archive with a PDF inside.
  ['application/pdf', begins(/^[\0\t-\r -\xff]{0,1024}%PDF-/)],
];

async function bytesAt(handle, position, length) {
  const { buffer, bytesRead } = await handle.read({ buffer: Buffer.alloc(length), position });
  return buffer.subarray(0, bytesRead);
}

/** sharp has no decoder for HEIC, so it counts as whole if the box that holds its pixels is. */
async function isWholeHeic(handle) {
  const { size } = await handle.stat();
  for (let boxes = 0, end = 0; boxes < HEIC_BOXES_BEFORE_PIXELS && end + 16 <= size; boxes += 1) {
    const box = await bytesAt(handle, end, 16);
    // A length of 0 means the rest of the file, and 1 that a longer number follows the box's name.
    const length = box.readUInt32BE(0) || size - end;
    end += length === 1 ? Number(box.readBigUInt64BE(8)) : length;
    if (box.toString('latin1', 4, 8) === 'mdat') return end <= size;
  }
  return false;
}

export async function contentTypeOf(file) {
  const handle = await open(file);
  try {
    const head = await bytesAt(handle, 0, HEAD_BYTES);
    const [contentType] = JUDGES.find(([, fits]) => fits(head)) ?? [];
    if (!contentType || (contentType === 'image/heic' && !(await isWholeHeic(handle)))) throw unsupported();
    return contentType;
  } finally {
    await handle.close();
  }
}
