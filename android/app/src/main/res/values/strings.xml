<resources>
    <string name="app_name">Loud Years</string>
    <string name="widget_next_show">Next show</string>
    <string name="widget_next_show_description">Counts down to your next show.</string>
    <string name="widget_last_show">Last show</string>
    <string name="widget_last_show_description">The last show that you went to.</string>
    <!-- expo-sharing announces a share with a link in this scheme. -->
    <string name="share_into_scheme" translatable="false">loudyears</string>
</resources>
