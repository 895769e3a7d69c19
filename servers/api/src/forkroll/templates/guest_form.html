{% from "guest_parts.html" import render_icon, render_place %}
{% macro render_error(field_problems) %}
{% if problem in field_problems %}
<p class="error" id="problem" role="alert">{{ t("guest_problem." ~ problem, max_length=max_name_length) }}</p>
{% endif %}
{% endmacro %}
{% set name_problems = ("name_missing", "name_too_long") %}
<form method="post">
  <label>
    {{ t("guest_page.name") }}
    <input name="name" value="{{ form.name }}" autocomplete="given-name" autocapitalize="words" required
      {% if problem in name_problems %}aria-invalid="true" aria-describedby="problem" autofocus{% endif %} />
  </label>
  {{ render_error(name_problems) }}

  {% if meal.start_time %}
  <input type="hidden" name="move_count" value="{{ meal.move_count }}" />
  <div class="statuses" role="radiogroup" aria-label="{{ t('guest_page.status') }}">
    {% for status in ("going", "maybe", "declined") %}
    <label>
      <input type="radio" name="status" value="{{ status }}" required {{ "checked" if form.status == status }} />
      <span>{{ render_icon("check") }}{{ t("guest_page." ~ status) }}</span>
    </label>
    {% endfor %}
  </div>
  {{ render_error(("status_missing",)) }}
  {% endif %}

  {% if meal.open_poll %}
  <input type="hidden" name="poll_id" value="{{ meal.open_poll.id }}" />
  <fieldset>
    <legend>
      <b>{% if meal.start_time %}{{ meal.open_poll.title or t("guest_page.question") }} {% endif %}{{ t("guest_page.choose_any") }}</b>
      {{ t("guest_page.deadline", time=meal.open_poll.deadline) }}
    </legend>
    {% for option in meal.open_poll.options %}
    <label>
      <input type="checkbox" name="restaurant_ids" value="{{ option.id }}"
        {{ "disabled" if option.is_ruled_out else "checked" if option.id in form.restaurant_ids }} />
      <span class="place">
        {{ render_place(option, [t("guest_page.ruled_out") if option.is_ruled_out else option.details]) }}
        <span class="mark">{{ render_icon("check") }}</span>
      </span>
    </label>
    {% endfor %}
  </fieldset>
  {{ render_error(("votes_missing",)) }}
  {% endif %}

  <button class="button">{{ t("guest_page.update" if answer else "guest_page.send") }}</button>
  <p class="footnote">{{ t("guest_page.same_browser" if answer else "guest_page.no_account") }}</p>
</form>
