import { safeFileName } from '../base/file-names';
import type { Format } from '../base/format';
import type { Paper, Printable } from '../base/services/printer';
import { SIGNATURE_BOX, type Signature } from '../base/signature';
import type { Letterhead } from '../db/tables/billing';
import { html, trusted, type Html } from './html';
import { previewWidth, stylesheet } from './styles';

interface Page {
  fileName: string;
  paper: Paper;
  letterhead: Letterhead;
  /** A data URI. */
  logo: string | null;
  /** Under the title: a number or a period. */
  reference: string | null;
  stamp?: { text: string; good?: boolean } | null;
  /** Heads the customer's details. */
  addressedAs: string;
  siteAddress?: string | null;
  /** Beside the address. Those without a value are left out. */
  facts: [label: string, value: string | null | undefined][];
  body: Html;
}

/** The user's text with its line breaks, each line in its own writing direction. */
export const paragraph = (text: string | null | undefined, style = '') =>
  text ? html`<p class="text ${style}">${text}</p>` : null;

export const titled = (title: string, text: string | null | undefined) =>
  text
    ? html`<section>
        <h2>${title}</h2>
        ${paragraph(text)}
      </section>`
    : null;

export const pair = (label: string, value: string, style = '') =>
  html`<div class="pair ${style}"><span>${label}</span> <span>${value}</span></div>`;

export function signatureBlock(title: string, signature: Signature, format: Format): Html {
  return html`<section class="signature">
    <h2>${title}</h2>
    <svg
      viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"
      role="img"
      aria-label="Signature"
    >
      <path
        d="${signature.strokes}"
        fill="none"
        stroke="#14213d"
        stroke-width="5"
        stroke-linecap="round"
        stroke-linejoin="round"
      />
    </svg>
    ${paragraph(`${signature.signer}\n${format.moment(signature.signedAt)}`)}
  </section>`;
}

/** The sheet that every PDF shares: letterhead, addressee and facts above its own body. */
export function printablePage(page: Page): Printable {
  const { title, from, to, taxIdLabel, accentColor } = page.letterhead;
  const name = safeFileName(page.fileName);
  const taxId = (id: string | null) => id && `${taxIdLabel}: ${id}`;
  const lines = (...texts: (string | null)[]) =>
    paragraph(texts.filter(Boolean).join('\n'), 'muted');
  const runningTitle = [from.name, page.reference ?? title].join(' · ');

  const sheet = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${previewWidth(page.paper)}" />
        <meta name="format-detection" content="telephone=no" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${name}</title>
        ${trusted(`<style>${stylesheet(page.paper, accentColor, runningTitle)}</style>`)}
      </head>
      <body>
        <header>
          <div>
            ${page.logo && html`<img src="${page.logo}" alt="Logo" />`}
            ${paragraph(from.name, 'business')}
            ${lines(from.contactLines, taxId(from.taxId), from.licence && `Lic. ${from.licence}`)}
          </div>
          <div class="title">
            <h1>${title}</h1>
            <p class="number">${page.reference}</p>
            ${page.stamp && html`<p class="stamp ${page.stamp.good && 'good'}">${page.stamp.text}</p>`}
          </div>
        </header>
        <div class="columns">
          <div>
            <h2>${page.addressedAs}</h2>
            <strong>${paragraph(to.name)}</strong>
            ${lines(to.company === to.name ? null : to.company, to.address, taxId(to.taxId))}
          </div>
          ${page.siteAddress && page.siteAddress !== to.address && html`<div>${titled('Site', page.siteAddress)}</div>`}
          <div class="side">${page.facts.map(([label, value]) => value && pair(label, value))}</div>
        </div>
        ${page.body}
      </body>
    </html>`;
  return { name, html: sheet.text, paper: page.paper };
}
