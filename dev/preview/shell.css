@import './fonts.css';

:root {
  color-scheme: light dark;
  font:
    14px/20px Inter,
    sans-serif;
}
body {
  margin: 0;
  background: light-dark(#dbe3ee, #05080c);
  color: light-dark(#0f172a, #f8fafc);
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}
.phone {
  position: sticky;
  top: 20px;
  overflow: hidden;
  border: 10px solid #1b2230;
  border-radius: 48px;
  line-height: 0;
}
.phone iframe {
  border: 0;
}
.island {
  position: absolute;
  top: 11px;
  left: 50%;
  width: 116px;
  height: 32px;
  border-radius: 16px;
  background: #000;
  transform: translateX(-50%);
}
aside {
  display: grid;
  gap: 12px;
  width: 340px;
}
section {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: light-dark(#fff, #182230);
}
h2 {
  margin: 0;
  font-size: 11px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
  color: light-dark(#55657b, #94a3b8);
}
section p {
  margin: 0;
  overflow-wrap: anywhere;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
select,
input,
textarea,
button {
  max-width: 100%;
  padding: 4px 8px;
  border: 1px solid light-dark(#cbd5e1, #3b4a5f);
  border-radius: 8px;
  font: inherit;
}
label > select,
label > input {
  max-width: 190px;
}
button {
  cursor: pointer;
}

@media (max-width: 840px) {
  .phone {
    position: relative;
    top: 0;
  }
}
