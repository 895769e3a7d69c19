<h2>{{ t("delete_account_page.lost_heading") }}</h2>
<p>{{ t("delete_account_page.lost_body") }}</p>
<h2>{{ t("delete_account_page.kept_heading") }}</h2>
<p>{{ t("delete_account_page.kept_body") }}</p>
