/* The colours repeat app/constants/colors.js, because a server-only install has no app. */
:root {
  color-scheme: light dark;
  --card: #ffffff;
  --page: #f8f9fa;
  --tint: #eef9ef;
  --text: #333333;
  --muted: #666666;
  --divider: #e6e9e7;
  --primary: #22812c;
  --header: linear-gradient(135deg, #22812c, #11693f);
}

@media (prefers-color-scheme: dark) {
  :root {
    --card: #1b221d;
    --page: #111613;
    --tint: #1e3421;
    --text: #ecf0f1;
    --muted: #a3b0a8;
    --divider: #2c362f;
    --primary: #30b53e;
    --header: linear-gradient(135deg, #1a5222, #0e3a27);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--tint);
}

body {
  max-width: 640px;
  min-height: 100vh;
  margin: 0 auto;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
}

header {
  padding: 20px 20px 44px;
  border-radius: 0 0 30px 30px;
  background: var(--header);
  color: #ffffff;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 20px;
  font-weight: 700;
}

.brand img {
  width: 44px;
  height: 44px;
  padding: 7px;
  border-radius: 12px;
  background: #ffffff;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.3;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.35;
}

main {
  display: grid;
  gap: 16px;
  margin-top: -20px;
  padding: 0 16px;
}

section {
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 8px rgb(0 0 0 / 10%);
}

ul,
ol {
  display: grid;
  gap: 12px;
  padding-left: 20px;
}

li::marker,
a {
  color: var(--primary);
}

ol {
  gap: 16px;
  padding: 0;
  list-style: none;
  counter-reset: step;
}

ol li {
  position: relative;
  min-height: 32px;
  padding: 4px 0 0 44px;
  counter-increment: step;
}

ol li::before {
  content: counter(step);
  position: absolute;
  top: 0;
  left: 0;
  width: 32px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--primary);
  font-weight: 700;
  line-height: 32px;
  text-align: center;
}

dt {
  font-weight: 600;
}

dd,
li p {
  color: var(--muted);
}

dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  padding: 24px 16px 32px;
}

nav a {
  padding: 10px 16px;
  border-radius: 16px;
  background: var(--tint);
  font-weight: 600;
  text-decoration: none;
}
