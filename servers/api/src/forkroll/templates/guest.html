{% extends "page.html" %}
{% from "guest_parts.html" import render_icon, render_place %}
{% from "link_preview.html" import render_tags %}
{% set is_cancelled = meal.state == "cancelled" %}
{% set is_upcoming = meal.state not in ("cancelled", "over") %}
{% set has_form = meal.accepts_answers and not is_full %}
{% set invitation_key = "guest_page.invites" if meal.start_time else "guest_page.asks" %}
{% block title %}{{ meal.title }}{% endblock %}
{% block head %}
{% set facts = [
  t("guest_state." ~ meal.state) if meal.state and (not is_upcoming or not meal.start_time),
  meal.start_time,
  meal.place and meal.place.name,
  meal.open_poll and meal.open_poll.options | map(attribute="name") | join(" / "),
] %}
{{ render_tags(
  t("guest_page.preview_title", invitation=t(invitation_key, sharer=meal.sharer_name), title=meal.title),
  facts | select("string") | join(" · "),
  page_url,
  public_url,
) }}
{% endblock %}
{% block style %}{% include "guest.css" %}{% endblock %}

{% block header %}
{% set sharer %}<b>{{ meal.sharer_name }}</b>{% endset %}
<p class="sharer">
  <span class="avatar" aria-hidden="true">{{ meal.sharer_name[0] | upper }}</span>
  <span>{{ (t(invitation_key, sharer="{}") | escape).format(sharer) }}</span>
</p>
<h1>{{ meal.title }}</h1>
{% if meal.start_time %}
<p class="time{{ ' cancelled' if is_cancelled }}">{{ meal.start_time }}</p>
{% endif %}
{% endblock %}

{% block content %}
{% if problem in ("cookie_missing", "meal_closed", "plan_moved", "poll_closed") %}
<p class="banner warning" role="alert">{{ t("guest_problem." ~ problem) }}</p>
{% elif is_full and meal.accepts_answers %}
<p class="banner warning" role="alert">{{ t("guest_problem.meal_full") }}</p>
{% elif answer and meal.accepts_answers and not problem %}
{% if meal.start_time and not answer.status %}
<p class="banner warning" role="status">{{ t("guest_page.answer_again") }}</p>
{% else %}
<p class="banner success" role="status">
  {{ render_icon("check") }}
  <span>
    <b>{{ t("guest_answer." ~ (answer.status or "saved"), name=answer.name) }}</b>
    {% if meal.open_poll %}
    {% set names = meal.open_poll.options | selectattr("id", "in", answer.restaurant_ids) | map(attribute="name") | join(t("guest_answer.separator")) %}
    <small>{{ t("guest_answer.votes", names=names) if names else t("guest_answer.no_votes") }}</small>
    {% endif %}
  </span>
</p>
{% endif %}
{% endif %}

{% if meal.state == "decided" %}
<h2>{{ t("guest_state.decided") }}</h2>
{% elif meal.state %}
<p class="banner{{ ' warning' if is_cancelled }}">{{ t("guest_state." ~ meal.state) }}</p>
{% endif %}
{% if meal.state == "counting" %}
{# A messenger's built-in browser can lack a reload button. #}
<div class="actions single">
  <a href="../guest/{{ token }}?language={{ language }}">{{ t("guest_page.show_result") }}</a>
</div>
{% endif %}
{% if meal.place %}
<div class="place chosen">{{ render_place(meal.place, [meal.place.details, meal.place.address]) }}</div>
{% endif %}

{% set has_calendar = meal.start_time and (is_upcoming or is_cancelled and answer) and (meal.place or answer) %}
{% set map_urls = meal.map_urls if is_upcoming else {} %}
{% if map_urls or has_calendar %}
<div class="actions{{ ' single' if not map_urls }}">
  {% for app, url in map_urls.items() %}
  <a href="{{ url }}" rel="noreferrer">{{ render_icon("arrow") }}{{ t("guest_page." ~ app) }}</a>
  {% endfor %}
  {% if has_calendar %}
  {% set calendar_key = "update_calendar" if is_cancelled else "calendar" if map_urls else "add_to_calendar" %}
  <a href="../guest/{{ token }}/calendar.ics?language={{ language }}">
    {{ render_icon("calendar") }}{{ t("guest_page." ~ calendar_key) }}
  </a>
  {% endif %}
</div>
{% endif %}

{% if has_form %}{% include "guest_form.html" %}{% endif %}
{% endblock %}

{% block footer %}
<nav>
  <a href="forkroll://meal/{{ token }}">{{ t("guest_page.open_app") }}</a>
  <a href="../privacy?language={{ language }}">{{ t("privacy_page.title") }}</a>
  <a href="https://www.openstreetmap.org/copyright" rel="noreferrer">© OpenStreetMap</a>
</nav>
{% endblock %}
