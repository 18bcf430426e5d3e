:root {
  color-scheme: dark;
  font:
    14px/1.5 system-ui,
    sans-serif;
  color: #f9fafb;
  background: #0b0f19;
}
body {
  max-width: 1240px;
  margin: 0 auto;
  padding: 24px 16px;
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  margin-bottom: 8px;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h2,
header p,
small,
label > span,
.caption,
th {
  color: #94a3b8;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 16px;
  margin-top: 16px;
}
section {
  padding: 16px;
  overflow-x: auto;
  border: 1px solid #242b38;
  border-radius: 16px;
  background: #111827;
}
.wide {
  grid-column: 1 / -1;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
section > div > * + * {
  margin-top: 10px;
}
label {
  display: flex;
  align-items: center;
  gap: 8px;
}
label > span,
.caption {
  min-width: 108px;
}
label > select {
  flex: 1;
  min-width: 0;
}
small {
  display: block;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 8px 12px 8px 0;
  text-align: left;
}
td {
  border-top: 1px solid #1f2634;
}
td:first-child {
  max-width: 220px;
  overflow-wrap: anywhere;
}
button,
select,
input {
  box-sizing: border-box;
  height: 30px;
  padding: 0 10px;
  border: 1px solid #334155;
  border-radius: 8px;
  color: inherit;
  font: inherit;
  background: #1b2231;
}
button {
  cursor: pointer;
}
button:hover {
  border-color: #94a3b8;
}
td select {
  width: 150px;
}
input {
  width: 72px;
}
.slot {
  width: 30px;
  padding: 0;
}
.slot[aria-pressed='true'] {
  border-color: #10b981;
  color: #042f2e;
  background: #10b981;
}
.problem {
  color: #f59e0b;
}
#error,
#progress {
  position: sticky;
  top: 8px;
  margin-top: 12px;
  padding: 10px 16px;
  border-radius: 12px;
  background: #7f1d1d;
}
#progress {
  background: #1e3a8a;
}
