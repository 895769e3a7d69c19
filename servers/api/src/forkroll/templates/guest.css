:root {
  --page: #fff;
  --control: #f2f3f6;
  --fill: #0a6cf0;
  --tint: #e9f2ff;
  --success: #17692f;
  --success-tint: #e4f6e9;
  --warning: #7a5200;
  --warning-tint: #fff5db;
  --avatar: #4b32a8;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #000;
    --control: #1c1c1e;
    --tint: rgb(10 132 255 / 20%);
    --success: #6fe08a;
    --success-tint: rgb(50 215 75 / 15%);
    --warning: #ffd479;
    --warning-tint: rgb(255 180 0 / 14%);
    --avatar: #cbbcff;
  }
}
body {
  padding: clamp(20px, 4vw, 64px) 20px 16px;
  background: var(--page);
  text-align: start;
  text-wrap: wrap;
}
main {
  max-width: 440px;
  padding: 0;
  border-radius: 0;
  background: none;
  box-shadow: none;
}
h1 {
  margin: 16px 0 4px;
  font-size: 28px;
  line-height: 1.2;
}
h2 {
  margin: 20px 0 -8px;
  color: var(--primary);
  font-size: 15px;
}
small {
  display: block;
  font-size: 13px;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.sharer {
  display: flex;
  gap: 10px;
  align-items: center;
  margin: 0;
  color: var(--text);
  font-size: 15px;
}
.avatar,
.tile,
.mark {
  display: grid;
  flex: none;
  place-items: center;
}
.avatar {
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: rgb(124 92 255 / 20%);
  color: var(--avatar);
  font-weight: 700;
}
.time {
  margin: 0;
  color: var(--primary);
  font-size: 15px;
  font-weight: 700;
}
.cancelled {
  color: var(--secondary);
  text-decoration: line-through;
}
main .banner {
  display: flex;
  gap: 10px;
  align-items: center;
  margin: 16px 0 0;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--control);
  color: var(--text);
  font-size: 15px;
}
main .success {
  background: var(--success-tint);
  color: var(--success);
}
main .warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.place {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-top: 10px;
  padding: 8px 14px 8px 8px;
  border-radius: 16px;
  background: var(--control);
  font-size: 16px;
  font-weight: 400;
}
.place-text {
  flex: 1;
  line-height: 1.35;
}
.place small {
  color: var(--secondary);
}
.tile {
  width: 46px;
  height: 46px;
  border-radius: 12px;
  font-size: 26px;
}
.orange {
  background: #ff7a1a33;
}
.red {
  background: #f0383b33;
}
.teal {
  background: #0e9f9a33;
}
.green {
  background: #22a44733;
}
.purple {
  background: #6d4fe033;
}
.pink {
  background: #ec458633;
}
.blue {
  background: #0a6cf033;
}
.brown {
  background: #9a663833;
}
.chosen {
  margin-top: 16px;
  padding: 12px;
  font-size: 18px;
}
.chosen .tile {
  width: 64px;
  height: 64px;
  font-size: 38px;
}
.actions,
.statuses {
  display: flex;
  gap: 8px;
  margin-top: 12px;
}
.actions a,
.statuses label {
  flex: 1;
}
.actions a,
.statuses span {
  display: flex;
  gap: 4px;
  align-items: center;
  justify-content: center;
  min-height: 46px;
  padding: 10px 4px;
  border-radius: 12px;
  font-weight: 600;
  text-align: center;
}
.actions a {
  flex-direction: column;
  background: var(--tint);
  font-size: 13px;
  text-decoration: none;
}
.single a {
  flex-direction: row;
  gap: 8px;
  font-size: 15px;
}
form {
  margin-top: 16px;
}
input {
  background: var(--control);
  font-size: 16px;
  font-weight: 400;
}
input[aria-invalid] {
  border-color: var(--error);
}
label {
  position: relative;
}
/* An invisible native control covers its label, and keeps keyboard and screen reader support. */
input[type='radio'],
input[type='checkbox'] {
  position: absolute;
  z-index: 1;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
input:focus-visible + span {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
input:active + span,
.actions a:active {
  opacity: 0.7;
}
.statuses span {
  height: 100%;
  background: var(--control);
  font-size: 15px;
}
.statuses :not(:checked) + span .icon {
  display: none;
}
.statuses :checked + span {
  background: var(--fill);
  color: #fff;
}
fieldset {
  min-width: 0;
  margin: 20px 0 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
  color: var(--secondary);
  font-size: 13px;
}
legend b {
  display: block;
  color: var(--text);
  font-size: 14px;
  font-weight: 600;
}
.mark {
  width: 24px;
  height: 24px;
  border: 2px solid var(--secondary);
  border-radius: 50%;
  color: transparent;
}
.mark .icon {
  width: 16px;
  height: 16px;
  stroke-width: 3;
}
:checked + .place {
  background: var(--tint);
}
:checked + .place .mark {
  border-color: var(--fill);
  background: var(--fill);
  color: #fff;
}
:disabled + .place b {
  color: var(--secondary);
  text-decoration: line-through;
}
:disabled + .place .mark {
  visibility: hidden;
}
form .error {
  margin: 6px 0 0;
  font-size: 14px;
}
.button {
  margin-top: 16px;
}
.footnote {
  margin: 12px 0 0;
  font-size: 13px;
}
.footnote,
nav {
  text-align: center;
}
nav a {
  display: inline-block;
  padding: 13px 10px;
  color: var(--secondary);
  font-size: 13px;
  font-weight: 400;
}
