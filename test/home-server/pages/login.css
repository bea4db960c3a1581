body {
    display: grid;
    min-height: 100vh;
    margin: 0;
    place-items: center;
    background: #111;
    color: #e1e1e1;
    font:
        16px system-ui,
        sans-serif;
}
form,
label {
    display: grid;
    gap: 8px;
}
form {
    width: min(360px, 100vw - 48px);
    gap: 16px;
    padding: 24px 0;
}
h1,
p {
    margin: 0;
    font-weight: 400;
}
[role='alert'] {
    color: #ff8a87;
}
input,
button {
    min-width: 0;
    padding: 14px;
    border: 0;
    border-radius: 8px;
    background: #282828;
    color: inherit;
    font: inherit;
}
button {
    background: #18bcf2;
    color: #111;
    font-weight: 600;
}
