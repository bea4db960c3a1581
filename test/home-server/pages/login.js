async function postJson(path, body) {
    const response = await fetch(path, { method: 'POST', body: JSON.stringify(body) });
    return response.json();
}

document.querySelector('form').addEventListener('submit', async (event) => {
    event.preventDefault();
    const { state, ...request } = Object.fromEntries(new URLSearchParams(location.search));
    const login = Object.fromEntries(new FormData(event.target));

    const flow = await postJson('/auth/login_flow', request);
    const step = flow.flow_id ? await postJson(`/auth/login_flow/${flow.flow_id}`, login) : flow;
    if (step.type === 'create_entry') {
        const query = new URLSearchParams({ code: step.result, state });
        location.assign(`${request.redirect_uri}?${query}`);
    } else {
        const message = step.message ?? 'Invalid username or password';
        document.querySelector('[role=alert]').textContent = message;
    }
});
