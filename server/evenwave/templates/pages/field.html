{% macro render_field(name, label, error, value="") %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" value="{{ value }}" required{{ kwargs | xmlattr }}
  {% if error %}aria-invalid="true" aria-describedby="{{ name }}-error" autofocus{% endif %} />
{% if error %}<p class="error" id="{{ name }}-error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}
