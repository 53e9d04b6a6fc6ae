@font-face { font-family: Figtree; src: url(Figtree-Regular.ttf); }
@font-face { font-family: Figtree; font-weight: 700; src: url(Figtree-Bold.ttf); }
:root { --primary: #1a1a2e; --primary-raised: #2a2a44; --accent: #d4b06a; --accent-text: #7a6020; --accent-surface: #f5e7c6; --background: #faf3e1; --surface: #fff; --border: #eadcb8; --input-border: #cdb987; --muted: #625e6b; --muted-inverse: #b9b8cc; --error: #b42318; }
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--primary); font: 15px/1.45 Figtree, sans-serif; font-variant-numeric: tabular-nums; }
h1 { margin: 0; font-size: 28px; overflow-wrap: anywhere; }
h2 { margin: 0 0 12px; font-size: 16px; }
a { color: var(--accent-text); font-weight: 700; text-decoration: none; }
a:hover { text-decoration: underline; }
button, input, select, textarea { font: inherit; }
.muted { color: var(--muted); font-size: 13px; font-weight: 400; }

.layout { display: grid; grid-template-columns: 250px minmax(0, 1fr); min-height: 100vh; }
aside { display: flex; flex-direction: column; gap: 20px; padding: 24px 16px; background: var(--primary); color: var(--muted-inverse); }
.brand { display: flex; align-items: center; gap: 10px; padding: 0 8px; color: var(--surface); font-size: 20px; font-weight: 700; }
.brand small { color: var(--accent); font-size: 13px; font-weight: 400; }
nav h2 { margin: 20px 12px 6px; font-size: 12px; font-weight: 400; letter-spacing: 0.8px; text-transform: uppercase; }
nav a { display: flex; justify-content: space-between; padding: 8px 12px; border-radius: 10px; color: var(--surface); font-weight: 400; }
nav a:hover, nav a[aria-current] { background: var(--primary-raised); text-decoration: none; }
nav a[aria-current] { color: var(--accent); font-weight: 700; }
.count { padding: 0 8px; border-radius: 99px; background: var(--accent); color: var(--primary); font-weight: 700; }
aside form { margin-top: auto; padding: 0 12px; font-size: 13px; overflow-wrap: anywhere; }
aside button { padding: 0; border: 0; background: none; color: var(--accent); font-weight: 700; cursor: pointer; }
.layout main { max-width: 1240px; padding: 28px 32px; }
header, .toolbar { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; margin: 4px 0 18px; }
header h1 { margin-right: auto; }

.card { margin: 0 0 16px; padding: 20px; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); }
.button { display: inline-block; padding: 10px 18px; border: 1px solid var(--primary); border-radius: 12px; background: var(--primary); color: var(--surface); font-weight: 700; cursor: pointer; }
.button.secondary { border-color: var(--input-border); background: var(--surface); color: var(--primary); }
.button.destructive { border-color: var(--error); background: var(--surface); color: var(--error); }
.chip { padding: 10px 16px; border: 1px solid var(--border); border-radius: 10px; background: var(--surface); color: var(--primary); }
.chip[aria-current] { border-color: var(--accent); background: var(--accent-surface); }
.pill { padding: 3px 10px; border-radius: 99px; font-size: 12px; font-weight: 700; white-space: nowrap; }
.notice { margin: 0 0 16px; padding: 12px 16px; border-radius: 12px; white-space: pre-line; }
.notice.list { white-space: normal; }
.success { background: #ddf5e7; color: #146c43; }
.warning { background: #fef0c7; color: #8a4b00; }
.error { background: #fee4e2; color: var(--error); }
.neutral { background: #e4e0d5; color: var(--muted); }

.tiles { display: grid; grid-template-columns: repeat(auto-fill, minmax(210px, 1fr)); column-gap: 16px; }
.tile { display: grid; color: var(--primary); }
.tile:hover { border-color: var(--accent); text-decoration: none; }
.tile strong { font-size: 40px; }
.tile.waiting { border-color: var(--primary); background: var(--primary); color: var(--surface); }
.tile.waiting strong { color: var(--accent); }
.tile.waiting .muted { color: var(--muted-inverse); }

.table { padding: 0; overflow-x: auto; }
.table.wide td { white-space: nowrap; }
table { width: 100%; border-collapse: collapse; }
th { padding: 12px 16px; background: var(--primary); color: var(--accent); font-size: 12px; letter-spacing: 0.8px; text-align: left; text-transform: uppercase; }
td { padding: 13px 16px; border-top: 1px solid var(--border); }
td:not(:first-child) a { font-weight: 400; }
.empty { padding: 48px; color: var(--muted); text-align: center; }
dl { display: grid; grid-template-columns: 180px minmax(0, 1fr); gap: 12px; }
dt { color: var(--muted); }
dd { margin: 0; overflow-wrap: anywhere; white-space: pre-line; }
.documents { display: grid; grid-template-columns: repeat(auto-fill, minmax(320px, 1fr)); column-gap: 16px; }
.documents img { max-width: 100%; max-height: 420px; border-radius: 10px; }

input:not([type='checkbox']), select, textarea { width: 100%; padding: 10px 12px; border: 1px solid var(--input-border); border-radius: 12px; background: var(--surface); color: inherit; }
.field { margin: 16px 0; }
.field label { display: block; margin-bottom: 4px; font-size: 13px; font-weight: 700; }
.field p { margin: 4px 0 0; }
.field ul { margin: 0; padding: 0; list-style: none; }
.field li label { display: inline; font-weight: 400; }
.field-error { color: var(--error); font-size: 13px; }
.action { max-width: 560px; }
.action > p:first-child { margin-top: 0; }
.search { display: flex; flex: 1; align-items: center; gap: 8px; max-width: 560px; }
.search.labelled { max-width: 720px; margin-top: 10px; }
.search label { flex: 0 0 130px; }

body:has(.sign-in) { background: linear-gradient(var(--primary) 300px, var(--background) 0) no-repeat var(--background); }
.sign-in { max-width: 420px; margin: 0 auto; padding: 96px 16px; }
.sign-in .card { margin-top: 28px; padding: 28px; }
.sign-in .notice { margin-top: 16px; }
.sign-in .button { width: 100%; padding: 13px; border-radius: 99px; }

@media (max-width: 760px) {
  .layout, dl { grid-template-columns: minmax(0, 1fr); }
  .layout main { padding: 16px; }
}
