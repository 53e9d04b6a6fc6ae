from flask_admin import expose

from safardesk.admin.base import ConsoleView


class DashboardView(ConsoleView):
    @expose("/")
    def show_dashboard(self) -> str:
        return self.render_page("dashboard.html")
