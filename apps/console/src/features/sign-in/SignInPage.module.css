.page {
  display: flex;
  flex-wrap: wrap;
  place-content: center;
  align-items: center;
  gap: 32px 120px;
  min-height: 100vh;
  padding: 24px;
  background:
    radial-gradient(circle at 8% 100%, rgb(255 255 255 / 5%) 340px, transparent 341px),
    radial-gradient(circle at 96% 4%, rgb(255 255 255 / 7%) 260px, transparent 261px),
    linear-gradient(135deg, light-dark(#08624a, #07301f), light-dark(#169671, #0d523e));
}

.brand {
  color: white;

  h1 {
    margin: 16px 0 8px;
    font-size: 40px;
  }

  p {
    font-size: 17px;
    line-height: 1.8;
  }
}

.page .card {
  width: min(420px, 100%);
  padding: 12px;
  border-radius: 28px;
}
