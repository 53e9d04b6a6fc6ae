import html from './html';

/** A titled table of `[label, text]` pairs. Those without text are left out. */
export default function renderFactSection(title, facts) {
  return html`<section><h2>${title}</h2>
    <table>
      ${facts.filter(([, text]) => text).map(([label, text]) => html`<tr><td class="muted term">${label}</td><td><b>${text}</b></td></tr>`)}
    </table></section>`;
}
