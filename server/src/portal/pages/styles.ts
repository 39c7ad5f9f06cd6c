// The app's colours. System fonts keep a page to one small request. Spacing is in pixels, so large text keeps its room.
export const STYLES = `
:root{color-scheme:light dark;--ground:#f8f4ec;--surface:#fffdf9;--line:#e1dacb;--outline:#857f72;--text:#1e2b29;--muted:#586360;--accent:#0f5c57;--on-accent:#fff;--soft:#d8ebe5;--danger:#a32e22;--danger-soft:#f9e0da;--notice:#f8e9c6;--band:#0f5c57;--on-band:#fff}
@media(prefers-color-scheme:dark){:root{--ground:#121918;--surface:#1c2624;--line:#2e3b38;--outline:#788683;--text:#f0ece2;--muted:#a7b2ae;--accent:#7fd1c3;--on-accent:#082b28;--soft:#1b403c;--danger:#f5a397;--danger-soft:#4a2420;--notice:#3d3318;--band:#1b403c;--on-band:#f0ece2}}
*{box-sizing:border-box;margin:0;min-width:0}
[hidden],.links:empty,.pair:empty,dl:empty{display:none!important}
body{background:var(--ground);color:var(--text);font:1rem/1.45 -apple-system,'Segoe UI',Roboto,sans-serif;overflow-wrap:anywhere}
header{color:var(--on-band);background:radial-gradient(circle at 100% 0,#ffffff0f 90px,#ffffff0a 91px 160px,#ffffff06 161px 230px,#0000 231px) var(--band)}
header>div,.columns{max-width:38rem;margin:auto;padding:24px 16px}
header>div{display:grid;gap:8px;justify-items:start}
header .link{margin:-12px 0 -4px;justify-content:start}
.columns,main,aside,form,dl,.card,.lines,.zone,.field,.chooser,.pair{display:grid;gap:16px;align-content:start}
.columns{padding-bottom:48px}
.card{gap:8px;padding:16px;background:var(--surface);border:1px solid var(--line);border-radius:18px}
.lines,.field{gap:4px}.zone{gap:12px;justify-items:start}
h1,h2{font-family:Georgia,'Noto Serif',serif;font-weight:400;line-height:1.2}
h1{font-size:clamp(1.25rem,9vw,2rem)}h2{font-size:clamp(1.1rem,7vw,1.3rem)}h3{font-size:1.1rem}
form+h2{margin-top:12px}
a{color:var(--accent)}
header a,h3 a{color:inherit;text-decoration:none}
h3 a,.zone p a{display:inline-block;margin:-12px 0;padding:12px 0}
a:active,button:active{opacity:.6}
:focus-visible{outline:3px solid var(--accent);outline-offset:2px}
header :focus-visible{outline-color:var(--on-band)}
.above,legend,dt{font-size:.8rem;font-weight:600;letter-spacing:.06em;text-transform:uppercase}
.muted,.hint,legend,dt,small{color:var(--muted)}.hint,.error{font-size:.9rem}.error{color:var(--danger)}
.text{white-space:pre-line}.about{max-width:40rem}
.strong,label,.price,.link,.pills,.links{font-weight:600}.price{color:var(--accent)}
.spread,.service,.pills,.actions{display:flex;gap:8px}
.spread{align-items:center;justify-content:space-between;text-align:center}.spread .link{flex:none}
.service{flex-wrap:wrap;align-items:baseline;justify-content:space-between;gap:2px 16px}
.pills,.actions{flex-wrap:wrap}.actions>*{flex:1 1 8rem}.actions>.long{flex-basis:11rem}
.link,.links a,.pills a{display:inline-flex;align-items:center;min-width:44px;min-height:44px}
.link{justify-content:center;text-decoration:none}
.links{display:grid;justify-items:start;margin:-4px 0 -8px}
.pills{margin-top:8px}.pills a{padding:0 20px;border:1px solid #fff7;border-radius:22px}
.lines+.lines,dl{margin-top:4px;padding-top:12px;border-top:1px solid var(--line)}
dl{gap:12px}
.calendar{padding:8px}
.month{display:grid;grid-template-columns:repeat(7,1fr);gap:4px 2px;text-align:center;font-size:min(1rem,5vw);white-space:nowrap;color:var(--muted)}
.month abbr{font-size:.8em}
.month a,.month span{display:grid;place-items:center;min-height:44px;border-radius:12px}
.month a{background:var(--soft);font-weight:600;text-decoration:none}
.month [aria-current]{background:var(--accent);color:var(--on-accent)}
#times{scroll-margin:16px}
fieldset{border:0;padding:0}legend{padding:0 0 8px}
.times{display:grid;grid-template-columns:repeat(auto-fill,minmax(min(5.2rem,100%),1fr));grid-auto-rows:1fr;gap:8px}
.times>button,.times>a,.button{display:grid;place-content:center;min-height:48px;padding:6px 4px;border:1px solid var(--line);border-radius:12px;background:var(--surface);color:var(--accent);font:inherit;font-weight:600;line-height:1.25;text-align:center;text-decoration:none;cursor:pointer}
.times>:hover,.month a:hover{box-shadow:inset 0 0 0 2px var(--accent)}
.times>:disabled{border:1px dashed var(--outline);background:none;color:var(--muted);box-shadow:none;cursor:auto}
small{font-size:.8rem;font-weight:400}
.next{margin-top:4px}
.next>button{border-color:#0000;background:var(--soft)}.next small{color:inherit}
.next>a{border:0;background:none}
.button{padding:8px 16px;border:0;background:var(--accent);color:var(--on-accent)}
.button.soft{background:var(--soft);color:var(--accent)}.button:disabled{opacity:.5;cursor:auto}
.button.danger,.alert{background:var(--danger-soft);color:var(--danger)}
.alert,p.notice{padding:12px 16px;border-radius:12px;font-weight:600}
.notice{border:0;background:var(--notice)}
input,textarea,select{width:100%;min-height:48px;padding:12px;border:1px solid var(--outline);border-radius:12px;background:var(--surface);color:inherit;font:inherit}
.timetable{max-width:38rem}.classes{display:grid;gap:8px}
.class{display:flex;flex-wrap:wrap;gap:4px 12px;align-items:center;min-height:56px;padding:8px 12px;border:1px solid var(--line);border-radius:12px;background:var(--surface);color:inherit;font:inherit;font-weight:600;line-height:1.3;text-align:start;cursor:pointer;scroll-margin:88px}
.class>span{flex:1 1 6rem}.class small{display:block;font-size:.9rem}.class>.left{flex:0 1 auto;font-size:.9rem;color:var(--accent)}
.class input{flex:none;width:24px;height:24px;min-height:0;accent-color:var(--accent);scroll-margin:104px}
.class:has(:checked){border-color:var(--accent);background:var(--soft)}.class:has(:checked) small{color:inherit}
.class:disabled,.class:has(:disabled){border:1px dashed var(--outline);background:none;color:var(--muted);cursor:auto}.class:disabled>.left,:disabled~.left{color:inherit!important}
.onward{display:grid;position:sticky;bottom:0;margin:-8px 0;padding:8px 0;background:var(--ground)}
.own{min-height:44px;font-size:.9rem}
.question{display:grid;gap:8px;padding:16px 0 4px;border-top:1px solid var(--line)}
.question legend{font-size:1rem;letter-spacing:0;text-transform:none;color:inherit}.consent legend{font-weight:400}
.question>div:empty{display:none}fieldset>div>p:last-child{margin-bottom:8px}
.faulty{padding-left:12px;border-left:4px solid var(--danger)}.faulty .error{font-weight:600}.signature{gap:12px}
.faults a{display:block;overflow:hidden;font-weight:600;line-height:44px;text-overflow:ellipsis;white-space:nowrap}
.options{display:grid;gap:8px}.paired{grid-template-columns:1fr 1fr}
.option{display:flex;gap:12px;align-items:center;min-height:48px;padding:8px 12px;border:1px solid var(--line);border-radius:12px;background:var(--surface);font-weight:400;cursor:pointer}
.option input{flex:none;width:24px;height:24px;min-height:0;accent-color:var(--accent)}
.option:has(:checked){border-color:var(--accent);background:var(--soft)}
.scale{grid-template-columns:repeat(auto-fill,minmax(max(2.75rem,14%),1fr));gap:4px}.scale .option{flex-direction:column-reverse;gap:2px;padding:6px 0 10px}
.option.blank{min-height:44px;border-color:#0000;background:none;color:var(--muted)}fieldset:not(:has(:checked)) .blank{display:none}
[aria-invalid]{border-color:var(--danger)}
@media(max-width:30rem){.next{grid-auto-rows:auto;margin-bottom:-8px;grid-template-columns:repeat(auto-fill,minmax(min(4.8rem,100%),1fr))}.next>a{grid-column:1/-1;min-height:44px}}
@media(min-width:30.01rem){.next{grid-template-columns:repeat(4,1fr)}dl>div{display:grid;grid-template-columns:8.5rem 1fr;align-items:baseline}}
@media(min-width:52rem){
.wide header>div,.wide .columns{max-width:62rem}
header>div{padding-block:40px}h1{font-size:2.6rem}
.columns{padding-top:32px;gap:32px}.columns:has(aside){grid-template-columns:1fr 20rem}
.card{padding:20px}.calendar{padding:12px}
.chooser,.pair{grid-template-columns:1fr 1fr;gap:32px;align-items:start}.pair{margin-top:16px}
#times{scroll-margin:100vh}
}
`.trim();
