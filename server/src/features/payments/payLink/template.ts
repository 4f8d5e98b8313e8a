import { markSvg, palette, statusColours } from '@bwalo/core/brand';
import { Eta } from 'eta';

export interface PayPage {
  ask?: { who: string; amount: string; what: string; forWhom: string };
  notice?: { tone: keyof typeof statusColours; title: string; text: string };
  form?: { typed: string; error?: string; button: string };
  receipt?: [label: string, value: string][];
}

const tones = Object.entries(statusColours)
  .map(([tone, { ink, fill }]) => `.${tone}{color:${ink};background:${fill}}`)
  .join('');

const STYLE = `*{box-sizing:border-box;margin:0}
body{font:16px/1.45 system-ui,sans-serif;color:${palette.text};min-height:100vh;padding:28px 16px;
background:linear-gradient(${palette.deep},${palette.primary});overflow-wrap:anywhere}
header,footer{color:${palette.card};text-align:center}header{font-size:24px;font-weight:700}
svg{width:72px;display:block;margin:auto}footer,dl,small{font-size:14px}
main{max-width:420px;margin:20px auto;padding:24px 20px;border-radius:24px;
background:${palette.card};display:grid;gap:20px}
h1{font-size:16px;font-weight:500}h1 b{display:block;font-size:min(36px,9vw);line-height:1.3}
.ask{text-align:center}.ask p,dt,small{color:${palette.muted}}
.notice{padding:14px 16px;border-radius:12px}.notice b{display:block;font-size:18px}${tones}
form{display:grid;gap:8px}label,dd{font-weight:700}#error{color:${statusColours.bad.ink}}
input,button{font:inherit;width:100%;min-height:52px;padding:0 16px;border-radius:12px}
input{border:1px solid ${palette.outline};font-size:18px}
button{border:0;margin-top:8px;font-weight:700;color:${palette.card};background:${palette.primary}}
dl div{display:flex;justify-content:space-between;gap:16px;padding:10px 0;border-top:1px solid ${palette.line}}
dt{flex:none}dd{text-align:right}`;

const eta = new Eta();
const template = eta.compile(`<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex"><link rel="icon" href="data:,">
<title><%= it.ask ? it.ask.who + ' asks for ' + it.ask.amount : it.notice.title %> · Bwalo</title>
<% if (it.ask) { %><meta property="og:description" content="<%= it.ask.what %>"><% } %>
<style>${STYLE}</style>
<header><span aria-hidden="true">${markSvg}</span>Bwalo</header>
<main>
<% if (it.ask) { %><div class="ask"><h1><%= it.ask.who %> asks for <b><%= it.ask.amount %></b></h1>
<p><%= it.ask.forWhom %></p><p><%= it.ask.what %></p></div><% } %>
<% if (it.notice) { %><p class="notice <%= it.notice.tone %>" role="status">
<b><%= it.notice.title %></b> <%= it.notice.text %></p><% } %>
<% if (it.form) { %><form method="post"><label for="phone">Your mobile money number</label>
<input id="phone" name="phone" type="tel" autocomplete="tel" required aria-describedby="error hint"
value="<%= it.form.typed %>">
<% if (it.form.error) { %><p id="error" role="alert"><%= it.form.error %></p><% } %>
<small id="hint">Airtel Money or TNM Mpamba. No account and no fee.</small>
<button><%= it.form.button %></button></form><% } %>
<% if (it.receipt) { %><dl><% for (const [label, value] of it.receipt) { %>
<div><dt><%= label %></dt><dd><%= value %></dd></div><% } %></dl><% } %>
</main>
<footer>The PIN prompt comes from your network.<br>Bwalo never asks for your PIN.</footer></html>`);

export const renderPayPage = (page: PayPage): string => eta.render(template, page);
