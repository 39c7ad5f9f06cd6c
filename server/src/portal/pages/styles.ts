// The app's colours. System fonts keep a page to one small request.
export const STYLES = `
:root{color-scheme:light dark;--ground:#f8f4ec;--surface:#fffdf9;--line:#e1dacb;--outline:#857f72;--text:#1e2b29;--muted:#586360;--accent:#0f5c57;--on-accent:#fff;--soft:#d8ebe5;--danger:#a32e22;--danger-soft:#f9e0da;--band:#0f5c57;--on-band:#fff}
@media(prefers-color-scheme:dark){:root{--ground:#121918;--surface:#1c2624;--line:#2e3b38;--outline:#788683;--text:#f0ece2;--muted:#a7b2ae;--accent:#7fd1c3;--on-accent:#082b28;--soft:#1b403c;--danger:#f5a397;--danger-soft:#4a2420;--band:#1b403c;--on-band:#f0ece2}}
*{box-sizing:border-box;margin:0}
body{background:var(--ground);color:var(--text);font:1rem/1.45 -apple-system,'Segoe UI',Roboto,sans-serif;overflow-wrap:anywhere}
header{background:var(--band);color:var(--on-band)}
header>div,main{max-width:36rem;margin:auto;padding:24px 16px}
main,form,.card{display:grid;grid-template-columns:minmax(0,1fr);gap:16px}
.card{gap:8px;padding:16px;background:var(--surface);border:1px solid var(--line);border-radius:18px;color:inherit;text-decoration:none}
h1,h2{font-family:Georgia,'Noto Serif',serif;font-weight:400;line-height:1.2}
h1{font-size:1.75rem}h2{font-size:1.3rem}h3{font-size:1.1rem}
a{color:var(--accent)}
header a{color:inherit}
a.card:hover,.choice:hover,a.day:hover{border-color:var(--accent)}
a:active,button:active{opacity:.6}
:focus-visible{outline:3px solid var(--accent);outline-offset:2px}
header :focus-visible{outline-color:var(--on-band)}
.muted,.hint{color:var(--muted)}.hint,.error{font-size:.9rem}.error{color:var(--danger)}
.text{white-space:pre-line}
.price{color:var(--accent);font-weight:600}
.spread{display:flex;align-items:center;justify-content:space-between;gap:8px}
.link{display:inline-flex;align-items:center;justify-content:center;min-width:44px;min-height:44px;font-weight:600;text-decoration:none}
.month{display:grid;grid-template-columns:repeat(7,minmax(0,1fr));gap:4px 2px;text-align:center;font-size:min(1rem,5vw);white-space:nowrap}
.month abbr{font-size:.8em;color:var(--muted)}
.day{display:grid;place-items:center;min-height:44px;border:1px solid transparent;border-radius:12px;color:var(--muted);text-decoration:none}
a.day{background:var(--soft);color:var(--accent);font-weight:600}
a.day[aria-current]{background:var(--accent);color:var(--on-accent)}
.times{display:grid;grid-template-columns:repeat(auto-fill,minmax(5.2rem,1fr));gap:8px}
.choice,.button{display:grid;place-items:center;min-height:48px;padding:8px;border:1px solid var(--line);border-radius:12px;background:var(--surface);color:inherit;font:inherit;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
.button{border:0;background:var(--accent);color:var(--on-accent)}
.button.soft{background:var(--soft);color:var(--accent)}
.button.danger,.alert{background:var(--danger-soft);color:var(--danger)}
.alert{padding:12px 16px;border-radius:12px;font-weight:600}
.field{display:grid;gap:4px}label{font-weight:600}
input,textarea,select{width:100%;min-height:48px;padding:12px;border:1px solid var(--outline);border-radius:12px;background:var(--surface);color:inherit;font:inherit}
[aria-invalid]{border-color:var(--danger)}
`.trim();
