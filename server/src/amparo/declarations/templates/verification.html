<!doctype html>
<html lang="pt-BR">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Conferir declaração de benefício · Amparo</title>
<style>
  * { box-sizing: border-box; }
  body { margin: 0; background: #f5f7fa; color: #111827; font: 1rem/1.45 system-ui, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
  header { padding: 24px 0 64px; border-radius: 0 0 25px 25px; background: linear-gradient(135deg, #002957, #1a4a7a); color: #fff; }
  header div, main, footer { max-width: 36rem; margin: 0 auto; padding: 0 16px; }
  header p { margin: 0; color: #dbe7f5; font-weight: 700; }
  h1 { margin: 4px 0 0; font-size: 1.5rem; line-height: 1.25; }
  h2 { margin: 0; font-size: 1.125rem; }
  main { margin-top: -40px; }
  section { margin-bottom: 12px; padding: 16px; border-radius: 16px; background: #fff; box-shadow: 0 2px 8px rgb(0 41 87 / 8%); }
  .notice { padding: 12px 16px; border-radius: 12px; }
  .notice p { margin: 4px 0 0; }
  .success { background: #dcfce7; color: #166534; }
  .danger { margin-bottom: 16px; background: #fee2e2; color: #991b1b; }
  dl { margin: 8px 0 0; }
  dl div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; padding: 10px 0; }
  dl div + div { border-top: 1px solid #e1e6ed; }
  dt, footer, #hint { color: #4b5563; }
  dd { margin: 0; font-weight: 700; }
  label { font-weight: 700; }
  #hint { margin: 0 0 8px; }
  input, button { width: 100%; min-height: 52px; padding: 0 16px; border-radius: 12px; font: inherit; }
  input { border: 1px solid #7b8797; font-size: 1.25rem; letter-spacing: 0.05em; }
  button { margin-top: 12px; border: 0; background: #002957; color: #fff; font-weight: 700; cursor: pointer; }
  footer { padding: 8px 16px 32px; text-align: center; }
</style>
</head>
<body>
<header><div><p>Amparo</p><h1>Conferir declaração de benefício</h1></div></header>
<main>
  {% if outcome == "confirmed" %}
  <section>
    <div class="notice success">
      <h2>Declaração autêntica</h2>
      <p>Emitida em {{ declaration.issued_at | brasilia_date | date }}. Os dados abaixo são os daquele dia e devem ser iguais aos do documento.</p>
    </div>
    <dl>
      <div><dt>Titular</dt><dd>{{ declaration.holder_name }}</dd></div>
      {% if declaration.holder_social_name %}
      <div><dt>Nome social</dt><dd>{{ declaration.holder_social_name }}</dd></div>
      {% endif %}
      <div><dt>CPF</dt><dd>{{ declaration.holder_cpf | masked_cpf }}</dd></div>
      <div><dt>Benefício</dt><dd>{{ declaration.benefit_kind }}</dd></div>
      <div><dt>Número do benefício</dt><dd>{{ declaration.benefit_number | benefit_number }}</dd></div>
      <div><dt>Situação</dt><dd>{{ "Ativo" if declaration.benefit_active else "Encerrado" }}</dd></div>
      <div><dt>Valor mensal</dt><dd>{{ declaration.monthly_amount | money }}</dd></div>
      <div><dt>Período declarado</dt><dd>{{ declaration.period_from | date }} a {{ declaration.period_to | date }}</dd></div>
      <div><dt>Código</dt><dd>{{ declaration.verification_code | verification_code }}</dd></div>
    </dl>
  </section>
  {% endif %}
  <section>
    {% if outcome == "unknown" %}
    <div class="notice danger" role="alert">
      <h2>Declaração não encontrada</h2>
      <p>Confira os números. Se estiverem certos, este documento não foi emitido pelo Amparo.</p>
    </div>
    {% elif outcome == "malformed" %}
    <div class="notice danger" role="alert">
      <h2>Confira o código</h2>
      <p>Ele tem {{ code_length }} números e nenhuma letra.</p>
    </div>
    {% elif outcome == "throttled" %}
    <div class="notice danger" role="alert">
      <h2>Foram muitas consultas seguidas</h2>
      <p>Espere alguns minutos e tente de novo.</p>
    </div>
    {% endif %}
    <form>
      <label for="code">Código de verificação</label>
      <p id="hint">São os {{ code_length }} números ao lado do código QR da declaração.</p>
      <input id="code" name="code" value="{{ typed_code }}" inputmode="numeric" autocomplete="off" aria-describedby="hint" required>
      <button>{{ "Conferir outra declaração" if outcome == "confirmed" else "Conferir" }}</button>
    </form>
  </section>
</main>
<footer>Dúvidas? Ligue {{ help_line_number }}.</footer>
</body>
</html>
