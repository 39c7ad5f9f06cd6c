import { ZONE_SCRIPT } from '../../src/portal/pages/zoneScript';

export const withoutZoneScript = (html) => html.replace(`<script>${ZONE_SCRIPT}</script>`, '');

const decode = (text) => text.replaceAll('&lt;', '<').replaceAll('&quot;', '"').replaceAll('&amp;', '&');
const textOf = (html) =>
  decode(html.replace(/<[^>]+>/g, ' '))
    .replace(/\s+/g, ' ')
    .trim();

/** A list is sent as one field for each of its values. */
const encode = (fields) =>
  String(
    new URLSearchParams(
      Object.entries(fields).flatMap(([name, values]) => [values].flat().map((value) => [name, value])),
    ),
  );

function inputsOf(html) {
  const sent = {};
  for (const { name, value = '', type, checked } of elementsOf(html, 'input'))
    if (!['checkbox', 'radio'].includes(type) || checked !== undefined)
      sent[name] = name in sent ? [sent[name], value].flat() : value;
  return Object.entries(sent);
}

function elementsOf(html, tag) {
  const pattern =
    tag === 'input' ? /<input([^>]*)>()/g : new RegExp(`<${tag}\\b([^>]*)>(.*?)</${tag}>`, 'gs');
  return [...html.matchAll(pattern)].map(([, attributes, inner]) => ({
    ...Object.fromEntries(
      [...attributes.matchAll(/([\w-]+)(?:="([^"]*)")?/g)].map(([, name, value = '']) => [
        name,
        decode(value),
      ]),
    ),
    inner,
    text: textOf(inner),
  }));
}

/** Uses the clients' pages as a browser without script does: by their links and forms, following redirects. */
export function visitorOf(server, headers = {}) {
  async function open(url, form) {
    const reply = await server.inject({
      url: url.split('#')[0],
      headers: { ...headers, ...(form && { 'content-type': 'application/x-www-form-urlencoded' }) },
      ...(form && { method: 'POST', body: encode(form) }),
    });
    if (reply.statusCode === 303) return open(reply.headers.location);
    const html = withoutZoneScript(reply.body)
      .replace(/<head>.*<\/head>/s, '')
      .replace(/<a [^>]* hidden .*?<\/a>/, '');
    const all = (tag) => elementsOf(html, tag);
    const fieldsOf = (within) =>
      Object.fromEntries([
        ...inputsOf(within),
        ...elementsOf(within, 'textarea').map(({ name, inner }) => [name, decode(inner)]),
      ]);
    return {
      url,
      html,
      all,
      status: reply.statusCode,
      text: textOf(html),
      title: all('h1')[0]?.text,
      fields: fieldsOf(html),
      links: all('a').map(({ text }) => text),
      times: all('button').flatMap(({ name, text }) => (name === 'startsAt' ? text : [])),
      follow: (name) => open(all('a').find((link) => (link['aria-label'] ?? link.text) === name).href),
      press(name, typed) {
        const buttonIn = ({ inner }) => elementsOf(inner, 'button').find(({ text }) => text === name);
        const form = all('form').find(buttonIn);
        const { action = url, method, inner } = form;
        const button = buttonIn(form);
        const fields = { ...fieldsOf(inner), ...(button.name && { [button.name]: button.value }), ...typed };
        return method === 'post' ? open(action, fields) : open(`${action}?${encode(fields)}`);
      },
    };
  }
  return open;
}
