* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template: 1fr auto / minmax(0, 24rem);
  justify-content: center;
  align-items: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 24px 16px;
  background: linear-gradient(to bottom right, #ffd3db, #e9e8fb, #cdf5d5);
  color: #2e3a59;
  font:
    500 1rem/1.4 Nunito,
    ui-rounded,
    system-ui,
    sans-serif;
  text-align: center;
}

h1 {
  margin-bottom: 24px;
  font-size: 2rem;
  font-weight: 800;
}

h2 {
  font-size: 1.25rem;
  font-weight: 800;
}

section {
  display: grid;
  gap: 16px;
  padding: 24px 20px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 4px 16px rgb(46 58 89 / 8%);
}

a {
  padding: 14px 24px;
  border-radius: 999px;
  background: #2b6cc4;
  color: #fff;
  font-weight: 700;
  text-decoration: none;
  outline-offset: 3px;
}

a:hover,
a:active {
  background: #235caa;
}

code {
  padding: 12px 0;
  border-radius: 12px;
  background: #f6f8fc;
  font: inherit;
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: 0.15em;
  overflow-wrap: anywhere;
  -webkit-user-select: all;
  user-select: all;
}

p,
footer {
  color: #556280;
}

footer {
  font-size: 0.75rem;
}
