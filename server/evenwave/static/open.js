// The address and code are in the URL's fragment, which only the browser can read.
const showAppLink = () => {
  const parameters = new URLSearchParams(location.hash.slice(1));
  const email = parameters.get('email') ?? '';
  const code = parameters.get('code') ?? '';
  const isComplete = email !== '' && /^\d{8}$/.test(code);

  document.getElementById('email').textContent = email;
  document.getElementById('code').textContent = code;
  document.getElementById('app-link').href =
    `evenwave://sign-in?${new URLSearchParams({ email, code })}`;
  document.getElementById('complete-link').hidden = !isComplete;
  document.getElementById('incomplete-link').hidden = isComplete;
};

addEventListener('hashchange', showAppLink);
showAppLink();
