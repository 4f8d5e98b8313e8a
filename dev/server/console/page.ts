import { palette } from '@bwalo/core/brand';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { formatPhone } from '@bwalo/core/rules/phone';
import { formatDayTime } from '@bwalo/core/rules/time';
import { Eta } from 'eta';
import type { Behaviour } from '../standIns/mobileMoney';

const MEANINGS: Record<Behaviour, string> = {
  normal: 'pays after a second',
  waiting: 'waits for Approve or Decline',
  decline: 'declines every prompt',
  no_callback: 'pays, but sends no callback',
  lost_reply: 'pays, but the reply is lost',
};

/** Every second part is a link. */
const splitAtLinks = (text: string) => text.split(/(https?:\/\/\S+)/);

const eta = new Eta();
const template = eta.compile(`<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><link rel="icon" href="data:,">
<title>Bwalo dev console</title>
<style>
body{font:15px/1.5 system-ui;margin:0;color:${palette.text};background:${palette.background}}
header{background:${palette.deep};color:${palette.card};padding:16px 24px}h1,h2,p{margin:0 0 8px}
main{columns:440px;gap:16px;padding:16px}h2{font-size:18px}small{color:${palette.muted}}
section{background:${palette.card};border-radius:16px;padding:16px;margin-bottom:16px;break-inside:avoid}
table{width:100%;border-collapse:collapse}td{padding:6px 8px 6px 0;border-top:1px solid ${palette.line};overflow-wrap:anywhere}
td:first-child{white-space:nowrap;font-weight:600;vertical-align:top}
button,input,select{font:inherit;margin:2px 0;padding:6px 12px;border-radius:8px;border:1px solid ${palette.outline};background:none}
a,button{color:${palette.primary};font-weight:600;cursor:pointer}
</style>
<header><h1>Bwalo dev console</h1>Stand-ins for SMS and mobile money. All demo data is made up.</header>
<main>
<section id="texts"><h2>Texts</h2><table><% for (const { to, text } of it.texts.slice(0, 15)) { %>
<tr><td><a href="?phone=<%= encodeURIComponent(to) %>"><%= it.formatPhone(to) %></a><td>
<% it.splitAtLinks(text).forEach((part, index) => { if (index % 2) { %><a href="<%= part %>" target="_blank"><%= part %></a><% } else { %><%= part %><% } }) } %></table>
<a href="/dev">All phones</a></section>
<section id="prompts"><h2>Open PIN prompts</h2>
<small>A prompt waits here if its wallet is set to waiting.</small>
<table><% for (const { phone, amountMwk, reference } of it.prompts) { %>
<tr><td><%= it.formatPhone(phone) %><td><%= it.formatKwacha(amountMwk) %><td>
<button onclick="send('POST','money/prompts/<%= reference %>',{state:'paid'})">Approve</button>
<button onclick="send('POST','money/prompts/<%= reference %>',{state:'failed'})">Decline</button><% } %></table></section>
<section><h2>Wallets</h2>
<p><small>A wallet is normal until you set it. Amounts that end in 13 fail.</small></p>
<form onsubmit="send('PUT','money/wallets/'+encodeURIComponent(phone.value),{behaviour:behaviour.value});return false"><p>
<input name="phone" aria-label="Wallet number" placeholder="0991 00 00 01" size="11" required>
<select name="behaviour" aria-label="Behaviour"><% for (const [name, meaning] of Object.entries(it.MEANINGS)) { %>
<option value="<%= name %>"><%= name %>: <%= meaning %><% } %></select>
<button>Set</button></form>
<table id="wallets"><% for (const { phone, behaviour } of it.wallets) { %>
<tr><td><%= it.formatPhone(phone) %><td><%= behaviour %>: <%= it.MEANINGS[behaviour] %><% } %></table></section>
<section id="clock"><h2>Clock</h2><p><%= it.formatDayTime(it.now) %> in Malawi</p>
<p><small>It only moves forward, and stays moved after a restart. Drop the database to start afresh.</small></p>
<% for (const [label, minutes] of [['5 minutes', 5], ['1 hour', 60], ['1 day', 1440]]) { %>
<button onclick="send('POST','clock',{advanceMinutes:<%= minutes %>})">+ <%= label %></button> <% } %></section>
<section><h2>Demo accounts</h2><table><% for (const { phone, name, adminOfClubIds } of it.accounts) { %>
<tr><td><%= it.formatPhone(phone) %><td><%= name %><td><%= adminOfClubIds.length ? 'Club admin' : '' %><% } %></table></section>
</main>
<script>
async function update() {
  const page = new DOMParser().parseFromString(await (await fetch(location.href)).text(), 'text/html');
  for (const fresh of page.querySelectorAll('[id]')) {
    const shown = document.getElementById(fresh.id);
    if (!shown.isEqualNode(fresh)) shown.replaceWith(fresh);
  }
}
async function send(method, path, body) {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch('/dev/' + path, { method, headers, body: JSON.stringify(body) });
  if (response.ok) update(); else alert((await response.json()).message);
}
setInterval(update, 1500);
</script></html>`);

export const renderConsole = (state: object): string =>
  eta.render(template, {
    ...state,
    MEANINGS,
    splitAtLinks,
    formatDayTime,
    formatKwacha,
    formatPhone,
  });
