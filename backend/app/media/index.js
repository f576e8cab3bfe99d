/** Uploaded photos and documents. */
import { sendFile } from './reads.js';
import { uploadFile } from './upload.js';

export const mediaRoutes = [
  {
    route: 'POST /media',
    summary:
      'Upload a JPEG, PNG, WebP, HEIC, PDF or XML file as multipart: the fields `id` and `fileName` (optional), then `file`',
    permission: 'uploadFiles',
    handle: uploadFile,
  },
  {
    route: 'GET /media/:id',
    summary:
      'Fetch a file; a field worker gets their own uploads and the photos of reports that they can read',
    permission: 'readProjects',
    handle: (call) => sendFile(call, { thumbnail: false }),
  },
  {
    route: 'GET /media/:id/thumb',
    summary: 'Fetch a picture’s thumbnail',
    permission: 'readProjects',
    handle: (call) => sendFile(call, { thumbnail: true }),
  },
];
