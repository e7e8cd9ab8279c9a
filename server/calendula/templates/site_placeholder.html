{# Shown until the bundle renders. Its measurements are those of components/booking/PracticePage. #}
{% import "theme.html" as theme %}
<style>
  .placeholder { flex: 1; min-width: 0; font: 15px/22px Poppins-Regular, sans-serif; color: {{ theme.foreground }} }
  .placeholder header { background: {{ theme.primary }}; border-radius: 0 0 24px 24px }
  .placeholder .column { box-sizing: border-box; display: flex; gap: 12px; max-width: 560px; margin: auto; padding: 24px 20px 20px }
  .placeholder header .column { align-items: center }
  .placeholder h1 { margin: 0; font: 24px/32px Poppins-Bold, sans-serif; overflow-wrap: anywhere }
  .placeholder .avatar { flex: none; width: 64px; height: 64px; border-radius: 22px; background: {{ theme.surface }} }
  .placeholder .rows { flex-direction: column }
  .placeholder .rows div { height: 64px; border-radius: 18px; background: {{ theme.border }} }
  @media (min-width: 1000px) {
    .placeholder { padding: 80px 24px; background: linear-gradient({{ theme.primary }} 190px, transparent 0) }
    .placeholder .card { display: flex; max-width: 1080px; height: 600px; margin: auto; border-radius: 24px; background: {{ theme.surface }} }
    .placeholder header { width: 37%; background: none }
    .placeholder .column { flex: 1; flex-direction: column; max-width: none; margin: 0; padding: 32px }
    .placeholder header .column { align-items: start }
    .placeholder .avatar { background: {{ theme.primary_subtle }} }
  }
</style>
<main class="placeholder">
  <div class="card">
    <header>
      <div class="column">
        <div class="avatar"></div>
        {% if profile %}
        <div>
          <h1>{{ profile.display_name }}</h1>
          {{ translate("profession." ~ profile.profession) }}
        </div>
        {% endif %}
      </div>
    </header>
    <div class="column rows">
      <noscript>{{ translate("site.javascript_required") }}</noscript>
      <div></div>
      <div></div>
      <div></div>
    </div>
  </div>
</main>
