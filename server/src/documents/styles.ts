// For paper: no ground, and nothing that is told by colour alone. The page's size is the printer's.
export const STYLES = `
@page{margin:16mm;@bottom-right{content:'Page ' counter(page) ' of ' counter(pages);color:#586360;font:8pt sans-serif}}
*{box-sizing:border-box}
body{margin:0;background:#fff;color:#1e2b29;font:10.5pt/1.45 -apple-system,'Segoe UI',Roboto,sans-serif;overflow-wrap:anywhere}
@media screen{body{max-width:760px;margin:0 auto;padding:24px 16px}}
h1,h2,h3{margin:0;break-after:avoid}
h1{font:22pt/1.15 Georgia,serif}
h2{margin:20pt 0 6pt;font:14pt/1.25 Georgia,serif}
h3{margin:12pt 0 2pt;font-size:10.5pt}
p{margin:0 0 6pt;white-space:pre-wrap;orphans:2;widows:2}
td p{margin:0}
h3 small{font-weight:400}
blockquote{margin:0 0 6pt;padding-left:10pt;border-left:2pt solid #cfc8b8}
a{color:#0f5c57}
header{display:flex;flex-wrap:wrap;justify-content:space-between;gap:8pt 24pt;margin-bottom:16pt;padding-bottom:10pt;border-bottom:2pt solid #0f5c57}
header>*{flex:1 1 170pt;min-width:0}
header p{margin:0}
address{flex:0 1 220pt;font-style:normal}
address strong{color:#0f5c57;font-size:12pt}
dl{margin:0 0 12pt}
dl>div{display:flex;gap:12pt;padding:2pt 0}
dt{flex:0 0 28%}
dd{flex:1;min-width:0;margin:0;white-space:pre-wrap}
dt,th,.muted{color:#586360}
table{width:100%;margin:0 0 12pt;border-collapse:collapse}
tr,.together{break-inside:avoid}
th,td{padding:5pt 0 5pt 10pt;border-bottom:.5pt solid #cfc8b8;text-align:left;vertical-align:top}
th:first-child,td:first-child{padding-left:0}
th{font-size:9pt;font-weight:600}
.amount{text-align:right;font-variant-numeric:tabular-nums}
.amount,.date{white-space:nowrap}
.wide{width:100%}
.total>*{border-top:1pt solid #1e2b29;border-bottom:0;color:inherit;font-size:11.5pt;font-weight:700}
@media screen and (max-width:32rem){table{overflow-wrap:break-word;font-size:9pt}.date{white-space:normal}span.date{display:block}.wide{width:auto}th,td{padding-left:5pt}.total>*{font-size:9pt}}
.warning{margin:0 0 14pt;padding:8pt 10pt;border:1.5pt solid #a3322a;color:#a3322a;font-weight:700}
`;
