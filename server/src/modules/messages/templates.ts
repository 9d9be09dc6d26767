import {html} from '../../domain/html.ts';
import type {Business} from '../businesses/schemas.ts';
import type {MessageContent} from './schemas.ts';

export function renderMessageText({paragraphs, link}: MessageContent): string {
  return [...paragraphs, ...(link ? [`${link.label}: ${link.url}`] : [])].join('\n\n');
}

/** Mail clients ignore style sheets, so every style is inline. */
export function renderEmailHtml(content: MessageContent, business: Business, publicUrl: string): string {
  const {subject, paragraphs, link} = content;
  const buttonStyle = `display:inline-block;padding:14px 24px;border-radius:14px;background:${business.color};color:#FFFFFF;font-weight:700;text-decoration:none`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body
        style="margin:0;padding:24px;background:#F8FAFC;color:#0F172A;font:16px/24px Inter,Helvetica,Arial,sans-serif">
        <div
          style="max-width:520px;margin:0 auto;padding:28px;border:1px solid #E2E8F0;border-radius:20px;background:#FFFFFF;overflow-wrap:anywhere">
          ${business.logoUrl && html`<img src="${publicUrl + business.logoUrl}" alt="" height="48" />`}
          <p
            style="margin:0 0 20px;padding-bottom:16px;border-bottom:3px solid ${business.color};font-size:18px;font-weight:800">
            ${business.name}
          </p>
          <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">${subject}</h1>
          ${paragraphs.map(paragraph => html`<p style="margin:0 0 16px;white-space:pre-line">${paragraph}</p>`)}
          ${link && html`<a href="${link.url}" style="${buttonStyle}">${link.label}</a>`}
        </div>
      </body>
    </html>`.markup;
}
