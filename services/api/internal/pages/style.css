:root {
  color-scheme: light dark;
  --gradient-top: #ffe3c3;
  --background: #fffbf6;
  --card: #ffffff;
  --divider: #efe4d6;
  --text: #3e3e3e;
  --text-secondary: #625a52;
  --accent-text: #9a4f00;
  --accent-tint: #fff0db;
  --accent-fill: linear-gradient(135deg, #f7ba53, #f7a053);
  --accent-label: #3e3e3e;
  --halo: #f7ba5330;
}
@media (prefers-color-scheme: dark) {
  :root {
    --gradient-top: #3d2412;
    --background: #1c1c1e;
    --card: #2c2c2e;
    --divider: #3a3a3c;
    --text: #ffffff;
    --text-secondary: #c4bdb5;
    --accent-text: #f7ba53;
    --accent-tint: #45351f;
    --halo: #f7ba531c;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  background: linear-gradient(var(--gradient-top), var(--background) 46vh) no-repeat
    var(--background);
}
body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 12px 16px;
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body:lang(ar) {
  line-height: 1.8;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding-block: 20px;
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 16px;
  font-size: 0.875rem;
}
header a,
footer a {
  min-width: 44px;
  padding-block: 12px;
  font-weight: 500;
  text-decoration: none;
}
a {
  color: var(--accent-text);
}
a:active {
  opacity: 0.7;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.3;
}
h2 {
  font-size: 1.25rem;
  font-weight: 600;
}
section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 2px 8px #9a4f000f;
}
ul {
  padding: 0;
  list-style: none;
}
ul li {
  padding-block: 8px;
}
ul li + li {
  border-top: 1px solid var(--divider);
}
ol {
  padding-inline-start: 24px;
}
strong {
  font-weight: 600;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.25rem;
  font-weight: 700;
}
.sun {
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--accent-fill);
  box-shadow: 0 0 0 4px var(--halo);
}
.secondary {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.notice {
  background: var(--accent-tint);
  box-shadow: none;
}
.hero {
  display: grid;
  gap: 16px;
  width: 100%;
  max-width: 24rem;
  margin: auto;
  text-align: center;
  text-wrap: balance;
}
.hero .sun {
  width: 80px;
  height: 80px;
  margin: 24px auto 28px;
  box-shadow:
    0 0 0 14px var(--halo),
    0 0 0 28px var(--halo);
}
.code {
  font-size: 2.125rem;
  font-weight: 700;
  letter-spacing: 0.15em;
  line-height: 1.25;
  text-indent: 0.15em;
  -webkit-user-select: all;
  user-select: all;
}
.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 16px;
  border-radius: 12px;
  background: var(--accent-fill);
  color: var(--accent-label);
  font-weight: 600;
  text-decoration: none;
}
