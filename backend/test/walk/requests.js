/** Turns a registered route and its sample into requests on a planted site. */
import { pagesOfPdf } from '../support/printed.js';
import { SAMPLES } from './samples.js';

export function sampleFor({ route, body }) {
  const sample = SAMPLES[route] ?? {};
  if (body && !sample.body) throw new Error(`${route} takes a body, so it needs a sample in samples.js.`);
  return { who: 'managers', ...sample };
}

/** The sample request, and one more for each filter by id that the route takes, as `{ method, path, query, body }`. */
export function requestsFor(declaration, site) {
  const sample = sampleFor(declaration);
  const [method, template] = declaration.route.split(' ');
  const record = sample.id ?? template.split('/')[1].replace(/s$/, '');
  const [form, headers] = sample.form?.() ?? [];
  const path = template.replace(':id', () => site.ids[record]);
  const request = {
    method,
    path,
    query: sample.query?.(site) ?? {},
    body: sample.body?.(site),
    form,
    headers,
  };

  const filters = Object.keys(declaration.query?.fields ?? {}).filter((name) => name.endsWith('Id'));
  const requests = [request];
  for (const name of filters) {
    const query = { ...requests.at(-1).query, [name]: site.ids[name.slice(0, -'Id'.length)] };
    requests.push({ ...request, query });
  }
  return requests;
}

/** A diary's text is packed in its file, so its `body` is what it prints. */
export async function send(person, { method, path, query, body, form, headers }) {
  const answer = await person.send(method, `${path}?${new URLSearchParams(query)}`, form ?? body, headers);
  const isDiary = path.endsWith('diary.pdf') && answer.status === 200;
  return isDiary ? { ...answer, body: await pagesOfPdf(answer.body) } : answer;
}

export const namesRecordOf = ({ path, query, body }, site) =>
  Object.values(site.ids).some((id) => JSON.stringify([path, query, body]).includes(id));

/** The request once for each id of `site` in its body, with that one id swapped for its like in `other`. */
export function withForeignIds(request, site, other) {
  const text = JSON.stringify(request.body);
  return Object.entries(site.ids).flatMap(([record, id]) =>
    [...text.matchAll(id)].map(({ index }) => ({
      ...request,
      record,
      body: JSON.parse(text.slice(0, index) + other.ids[record] + text.slice(index + id.length)),
    })),
  );
}

export const textOf = ({ body }) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body));
