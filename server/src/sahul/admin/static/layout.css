:root {
  --primary: #d23c0a;
  --primary-text: #bf360c;
  --primary-selected: #fff3ee;
  --canvas: #f4f6f9;
  --surface: #fff;
  --divider: #e9ecf1;
  --border: #d1d5db;
  --text: #1a1d26;
  --muted: #4b5563;
  --success: #166534;
  --danger: #b91c1c;
  --own-bubble: #0f766e;
  --hero: linear-gradient(135deg, #b3320a, #c4380b, #d63e0b);
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--canvas);
  color: var(--text);
  font:
    15px/1.5 Roboto,
    "Noto Sans",
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 24px;
  font-weight: 800;
  line-height: 1.3;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 16px;
  font-weight: 700;
}
h3 {
  font-size: 14px;
  font-weight: 700;
  color: var(--muted);
}
a {
  color: var(--primary-text);
  font-weight: 600;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
small {
  display: block;
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.signed-in {
  display: grid;
  grid-template-columns: 232px 1fr;
  min-height: 100vh;
}
.signed-in main {
  max-width: 1500px;
  padding: 24px 32px 48px;
}
.signed-out {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  background: var(--hero);
}
.signed-out main {
  width: min(400px, 100%);
}
.signed-out .card {
  padding: 28px;
  border-radius: 24px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--divider);
  background: var(--surface);
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 11px 12px;
  border-radius: 12px;
  color: var(--muted);
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--canvas);
}
.sidebar nav a[aria-current] {
  background: var(--primary-selected);
  color: var(--primary-text);
}
.agent {
  display: grid;
  gap: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 1.25;
}
.brand img {
  width: 44px;
  height: 44px;
}
.brand strong {
  font-size: 20px;
  font-weight: 900;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px;
}
.back {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  margin-bottom: 4px;
  font-size: 14px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.row.spread {
  justify-content: space-between;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
.columns.with-sidebar {
  grid-template-columns: minmax(0, 1fr) 340px;
}
.queues {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 16px;
}
.narrow {
  max-width: 480px;
}

@media (width < 1000px) {
  .signed-in {
    display: block;
  }
  .signed-in main {
    padding: 16px;
  }
  .sidebar {
    position: static;
    height: auto;
    gap: 12px;
    padding: 16px;
  }
  .sidebar nav {
    flex-flow: row wrap;
  }
  .agent {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .columns.with-sidebar {
    grid-template-columns: minmax(0, 1fr);
  }
}
