.orange {
  background: #ffe8dc;
  color: var(--primary-text);
}
.green {
  background: #dcfce7;
  color: var(--success);
}
.amber {
  background: #fef3c7;
  color: #92400e;
}
.red {
  background: #fee2e2;
  color: var(--danger);
}
.blue {
  background: #dbeafe;
  color: #1d4ed8;
}
.violet {
  background: #ede9fe;
  color: #6d28d9;
}
.grey {
  background: var(--divider);
  color: var(--muted);
}

.muted {
  color: var(--muted);
}
.nowrap {
  white-space: nowrap;
}
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.figure {
  font-size: 30px;
  font-weight: 900;
  line-height: 1.2;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.tile {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
}
.tile .icon {
  width: 24px;
  height: 24px;
}
.badge {
  display: inline-block;
  width: fit-content;
  padding: 3px 10px;
  border-radius: 99px;
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}
.notice {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 14px;
  border-radius: 12px;
  font-weight: 600;
}

.card {
  padding: 18px;
  overflow-x: auto;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 12px rgb(0 0 0 / 4%);
}
a.card {
  color: inherit;
  text-decoration: none;
}
a.card:hover {
  box-shadow: 0 0 0 2px var(--primary);
}
.hero {
  padding: 28px;
  border-radius: 20px;
  color: var(--surface);
  background:
    radial-gradient(circle at 96% 0, rgb(255 255 255 / 10%) 110px, transparent 111px),
    radial-gradient(circle at 78% 130%, rgb(255 255 255 / 10%) 80px, transparent 81px), var(--hero);
}
.hero h1 {
  font-size: 30px;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 24px;
  text-align: center;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--primary);
  color: var(--surface);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.95);
  text-decoration: none;
}
.button.secondary {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}
.button.success {
  background: var(--success);
}
.button.danger {
  border-color: currentcolor;
  background: var(--surface);
  color: var(--danger);
}
.button.small {
  min-height: 36px;
  padding: 0 12px;
  border-radius: 12px;
  font-size: 14px;
}
.button.spread {
  justify-content: space-between;
}
[aria-busy="true"] .button {
  opacity: 0.6;
  cursor: progress;
}
kbd {
  min-width: 22px;
  border: 1px solid;
  border-radius: 6px;
  font: inherit;
  font-size: 12px;
}

label {
  display: grid;
  gap: 4px;
  font-size: 14px;
  font-weight: 600;
}
input,
select,
textarea {
  min-width: 0;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 15px;
  font-weight: 400;
}
textarea {
  resize: vertical;
}
.field-pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}
.tabs {
  display: flex;
  padding: 4px;
  border-radius: 14px;
  background: var(--divider);
}
.tabs a {
  padding: 7px 18px;
  border-radius: 10px;
  color: var(--muted);
  text-decoration: none;
}
.tabs a[aria-current] {
  background: var(--surface);
  color: var(--text);
}

table {
  width: 100%;
  border-collapse: collapse;
}
th {
  padding: 0 8px 8px;
  color: var(--muted);
  font-size: 13px;
  text-align: left;
}
td {
  padding: 10px 8px;
  border-top: 1px solid var(--divider);
  vertical-align: top;
}
.records {
  padding: 0;
  list-style: none;
}
.records li {
  padding: 8px;
}
.records li + li {
  border-top: 1px solid var(--divider);
}
.records .highlighted {
  border-radius: 10px;
  background: var(--primary-selected);
  box-shadow: 0 0 0 1px var(--primary);
}
.correction {
  padding-top: 12px;
  border-top: 1px dashed var(--border);
}
.number {
  text-align: right;
  white-space: nowrap;
}
.facts {
  display: grid;
  gap: 10px;
}
.facts div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}
.facts dt {
  flex: none;
  color: var(--muted);
}
.facts dd {
  font-weight: 600;
  text-align: right;
  overflow-wrap: anywhere;
}
.summary {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 16px 32px;
}
.summary dt {
  color: var(--muted);
  font-size: 13px;
}
.summary dd {
  font-weight: 700;
}

.messages {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
  border-radius: 14px;
  background: var(--canvas);
  list-style: none;
}
.bubble {
  align-self: start;
  max-width: 88%;
  padding: 8px 12px;
  border-radius: 16px 16px 16px 4px;
  background: var(--surface);
}
.bubble.own {
  align-self: end;
  border-radius: 16px 16px 4px;
  background: var(--own-bubble);
  color: var(--surface);
}
.bubble.own small {
  color: inherit;
}
.bubble img {
  display: block;
  max-width: 100%;
  max-height: 240px;
  border-radius: 10px;
}

.id-photo {
  position: relative;
  height: 68vh;
  container-type: size;
  border-radius: 12px;
  background: var(--text);
}
.id-photo img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  height: 100cqh;
  object-fit: contain;
  translate: -50% -50%;
}
.id-photo [data-quarter-turns="1"] {
  width: 100cqh;
  height: 100cqw;
  rotate: 90deg;
}
.id-photo [data-quarter-turns="2"] {
  rotate: 180deg;
}
.id-photo [data-quarter-turns="3"] {
  width: 100cqh;
  height: 100cqw;
  rotate: 270deg;
}
