:root {
  color-scheme: light dark;
  --page: #f4f3f0;
  --card: #ffffff;
  --border: #dedbd5;
  --text: #1a1b1d;
  --quiet: #585c62;
  --accent: #f5a623;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #141517;
    --card: #1f2124;
    --border: #34373c;
    --text: #f5f4f2;
    --quiet: #adb1b7;
  }
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 16px;
  max-width: 560px;
  margin: 0 auto;
  padding: 32px 16px;
}

section {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 1.375rem;
}

h2 {
  margin-bottom: 4px;
  color: var(--quiet);
  font-size: 0.6875rem;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

small {
  display: block;
  color: var(--quiet);
  font-size: 0.8125rem;
}

li {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
  border-bottom: 1px solid var(--border);
}

li strong,
td {
  text-align: right;
  white-space: nowrap;
}

th,
td {
  padding: 4px 0;
  font-weight: inherit;
}

th {
  text-align: left;
}

.status {
  font-size: 2.125rem;
  font-weight: 700;
  line-height: 1.2;
}

.progress {
  display: flex;
  gap: 4px;
  margin-top: 16px;
}

.progress span {
  flex: 1;
  height: 8px;
  border-radius: 4px;
  background: var(--border);
}

.progress .reached {
  background: var(--accent);
}

.totals {
  width: 100%;
  margin-top: 8px;
  border-collapse: collapse;
}

.total {
  font-size: 1.125rem;
  font-weight: 700;
}

.detail th,
.message p {
  color: var(--quiet);
}

.message {
  display: grid;
  gap: 8px;
  margin-top: 25vh;
  text-align: center;
}
