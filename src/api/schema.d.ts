// Generated from server/openapi.json by `npm run api:generate`.

export interface paths {
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Account */
        put: operations["update_account"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete Coparent Account */
        post: operations["delete_coparent_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change Password */
        put: operations["change_password"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agenda": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Chore Agenda */
        get: operations["get_chore_agenda"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Alerts */
        get: operations["list_alerts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/{alert_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Alert */
        get: operations["get_alert"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/{alert_id}/handle": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Alert Handled */
        post: operations["mark_alert_handled"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/approvals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Approval Queue */
        get: operations["get_approval_queue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/accept-invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Invitation */
        post: operations["accept_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset Password */
        post: operations["reset_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Password Reset Code */
        post: operations["request_password_reset_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refresh Tokens */
        post: operations["refresh_tokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In Parent */
        post: operations["sign_in_parent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out Device */
        post: operations["sign_out_device"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-up": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up Parent */
        post: operations["sign_up_parent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-up-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Sign Up Code */
        post: operations["request_sign_up_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Parent Password */
        post: operations["verify_parent_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Booking */
        post: operations["request_booking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{booking_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Booking */
        post: operations["cancel_booking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{booking_id}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decide Booking */
        post: operations["decide_booking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/business-cards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit Business Card */
        post: operations["submit_business_card"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/business-cards/{business_card_id}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decide Business Card */
        post: operations["decide_business_card"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/celebrations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Unseen Celebrations */
        get: operations["list_unseen_celebrations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/celebrations/seen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Celebrations Seen */
        post: operations["mark_celebrations_seen"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Child */
        post: operations["create_child"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Child */
        put: operations["update_child"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/adjustments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Adjustment */
        post: operations["record_adjustment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/bank": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Bank Page */
        get: operations["get_bank_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/bonuses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Award Bonus */
        post: operations["award_bonus"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/business": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Business */
        get: operations["get_business"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/compass-access": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Compass Access */
        put: operations["set_compass_access"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/completions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Chore Done */
        post: operations["mark_chore_done"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete Child */
        post: operations["delete_child"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Export Child */
        post: operations["export_child"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/gifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Gift */
        post: operations["record_gift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/goals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Goal */
        post: operations["create_goal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/insights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Insights */
        get: operations["get_insights"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/invoices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Invoices */
        get: operations["list_invoices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/occurrences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Markable Occurrences */
        get: operations["list_markable_occurrences"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/payday-extras": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Payday Extras */
        get: operations["get_payday_extras"];
        /** Update Payday Extras */
        put: operations["update_payday_extras"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/pin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reset Pin */
        put: operations["reset_pin"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/snapshots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Snapshots */
        get: operations["list_snapshots"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/spends": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Spend */
        post: operations["record_spend"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/streak": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Streak */
        get: operations["get_streak"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/streak-pauses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Streak Pause */
        post: operations["create_streak_pause"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/streak-pauses/{streak_pause_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End Streak Pause */
        delete: operations["end_streak_pause"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{child_id}/transfers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Transfer */
        post: operations["record_transfer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chores": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Chores */
        get: operations["list_chores"];
        put?: never;
        /** Create Chore */
        post: operations["create_chore"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chores/{chore_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Chore */
        put: operations["update_chore"];
        post?: never;
        /** Archive Chore */
        delete: operations["archive_chore"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/compass/agreement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Agree To Compass Notice */
        put: operations["agree_to_compass_notice"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/compass/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Compass Messages */
        get: operations["list_compass_messages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/compass/replies/{compass_reply_id}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Report Compass Reply */
        put: operations["report_compass_reply"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/compass/replies/{compass_reply_id}/sealed-text": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Seal Compass Reply */
        put: operations["seal_compass_reply"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/completions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit Completion */
        post: operations["submit_completion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/completions/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve Completions */
        post: operations["approve_completions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/completions/{completion_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraw Completion */
        delete: operations["withdraw_completion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/completions/{completion_id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve Completion */
        post: operations["approve_completion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/completions/{completion_id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject Completion */
        post: operations["reject_completion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/completions/{completion_id}/undo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Undo Completion Decision */
        post: operations["undo_completion_decision"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Consent */
        post: operations["record_consent"];
        /** Withdraw Consent */
        delete: operations["withdraw_consent"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consent/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Consent Code */
        post: operations["request_consent_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coparents/{coparent_id}/removal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove Coparent */
        post: operations["remove_coparent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/decisions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Recent Decisions */
        get: operations["list_recent_decisions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Devices */
        get: operations["list_devices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{device_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Device */
        delete: operations["remove_device"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/seen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Exports Seen */
        post: operations["mark_exports_seen"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/unseen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Unseen Export */
        get: operations["get_unseen_export"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/family": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Family */
        put: operations["update_family"];
        /** Set Up Family */
        post: operations["set_up_family"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/family/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete Family */
        post: operations["delete_family"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/goals/{goal_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Goal */
        put: operations["update_goal"];
        post?: never;
        /** Delete Goal */
        delete: operations["delete_goal"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/goals/{goal_id}/position": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Move Goal */
        put: operations["move_goal"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/goals/{goal_id}/purchase": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Purchase Goal */
        post: operations["purchase_goal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Succeeds while the process serves requests. */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/home/child": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Child Home */
        get: operations["get_child_home"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/home/parent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Parent Home */
        get: operations["get_parent_home"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Invite Coparent */
        post: operations["invite_coparent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{invitation_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Cancel Invitation */
        delete: operations["cancel_invitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invoices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Invoice */
        post: operations["create_invoice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invoices/{invoice_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Invoice */
        get: operations["get_invoice"];
        /** Update Invoice */
        put: operations["update_invoice"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invoices/{invoice_id}/payment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Invoice Paid */
        post: operations["mark_invoice_paid"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invoices/{invoice_id}/payment-decision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decide Invoice Payment */
        post: operations["decide_invoice_payment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invoices/{invoice_id}/payment-report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report Invoice Payment */
        post: operations["report_invoice_payment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invoices/{invoice_id}/send": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Invoice */
        post: operations["send_invoice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invoices/{invoice_id}/void": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Void Invoice */
        post: operations["void_invoice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Photo */
        post: operations["upload_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{photo_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Photo */
        get: operations["get_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{photo_id}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Photo Thumbnail */
        get: operations["get_photo_thumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Memories */
        get: operations["list_memories"];
        put?: never;
        /** Create Memory */
        post: operations["create_memory"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memories/random": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pick Random Memory */
        get: operations["pick_random_memory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memories/{memory_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Memory */
        delete: operations["delete_memory"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memories/{memory_id}/photo/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve Memory Photo */
        post: operations["approve_memory_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memories/{memory_id}/photo/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject Memory Photo */
        post: operations["reject_memory_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pair/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Claim Pairing Code */
        post: operations["claim_pairing_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pair/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Pairing Code */
        post: operations["create_pairing_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pair/unlock": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Unlock Profile */
        post: operations["unlock_profile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/parents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Family Parents */
        get: operations["list_family_parents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payday/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Payday Preview */
        get: operations["get_payday_preview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payday/runs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Payday Runs */
        get: operations["list_payday_runs"];
        put?: never;
        /** Run Payday */
        post: operations["run_payday"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/private-mode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Private Mode Progress */
        get: operations["get_private_mode_progress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/private-mode/disable": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Disable Private Mode */
        post: operations["disable_private_mode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/private-mode/enable": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Enable Private Mode */
        post: operations["enable_private_mode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/private-mode/plaintext": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Plaintext Records */
        get: operations["list_plaintext_records"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/private-mode/replace-key": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace Family Key */
        post: operations["replace_family_key"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/private-mode/sealed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store Sealed Records */
        post: operations["store_sealed_records"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register Push Token */
        put: operations["register_push_token"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Succeeds while PostgreSQL and Redis answer. */
        get: operations["check_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Session */
        get: operations["get_session"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Subscription */
        get: operations["get_subscription"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit Store Purchase */
        post: operations["submit_store_purchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/talk-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Talk Request */
        post: operations["create_talk_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wellbeing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Wellbeing */
        get: operations["get_wellbeing"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * Account
         * @description Each value is the name of the Child column that holds the account's balance.
         * @enum {string}
         */
        Account: "everyday" | "savings";
        /** AccountRequest */
        AccountRequest: {
            /** Displayname */
            displayName: string;
        };
        /** AdjustmentRequest */
        AdjustmentRequest: {
            account: components["schemas"]["Account"];
            /**
             * Amount
             * @description Negative to debit
             */
            amount: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Note */
            note: string;
        };
        /**
         * AlertKind
         * @enum {string}
         */
        AlertKind: "urgent_message" | "talk_request";
        /** AlertPage */
        AlertPage: {
            /** Items */
            items: components["schemas"]["AlertResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** AlertResponse */
        AlertResponse: {
            category: components["schemas"]["RiskCategory"] | null;
            /**
             * Childid
             * Format: uuid
             */
            childId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Excerpt */
            excerpt: string | null;
            /** Handledat */
            handledAt: string | null;
            /** Handledbyid */
            handledById: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["AlertKind"];
            /** Messageid */
            messageId: string | null;
            /** Sealedexcerpt */
            sealedExcerpt: string | null;
        };
        /**
         * AlertSummary
         * @description Has no excerpt and no category, so that a device may persist it.
         */
        AlertSummary: {
            /**
             * Childid
             * Format: uuid
             */
            childId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["AlertKind"];
        };
        /** ApprovalCounts */
        ApprovalCounts: {
            /** Bookingcount */
            bookingCount: number;
            /** Cardcount */
            cardCount: number;
            /** Chorecount */
            choreCount: number;
            /** Paymentcount */
            paymentCount: number;
            /** Photocount */
            photoCount: number;
        };
        /** ApprovalQueueResponse */
        ApprovalQueueResponse: {
            /** Businessitems */
            businessItems: components["schemas"]["BusinessApproval"][];
            /** Completions */
            completions: components["schemas"]["CompletionResponse"][];
            /** Photos */
            photos: components["schemas"]["PhotoApproval"][];
        };
        /**
         * Avatar
         * @enum {string}
         */
        Avatar: "fox" | "frog" | "owl" | "rabbit" | "bear" | "cat" | "panda" | "penguin";
        /** BankPage */
        BankPage: {
            /** Items */
            items: components["schemas"]["TransactionResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** @description Present on the first page only */
            summary: components["schemas"]["BankSummary"] | null;
        };
        /** BankSummary */
        BankSummary: {
            /** Everyday */
            everyday: number;
            /** Goals */
            goals: components["schemas"]["GoalResponse"][];
            /** Lifetimeearned */
            lifetimeEarned: number;
            /** Savings */
            savings: number;
            /** Savingshistory */
            savingsHistory: components["schemas"]["SavingsPoint"][];
        };
        /** BonusRequest */
        BonusRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Note */
            note: string;
            /** Tokens */
            tokens: number;
        };
        /** BonusResponse */
        BonusResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Note */
            note: string;
            /** Tokens */
            tokens: number;
        };
        /** BookingRequest */
        BookingRequest: {
            /** Customerlabel */
            customerLabel: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Price */
            price: number;
            /** Service */
            service: string;
        };
        /** BookingResponse */
        BookingResponse: {
            /** Customerlabel */
            customerLabel: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** @description The invoice that is not void */
            invoice: components["schemas"]["InvoiceSummary"] | null;
            /** Note */
            note: string | null;
            /** Price */
            price: number;
            /** Service */
            service: string;
            state: components["schemas"]["BookingState"];
        };
        /**
         * BookingState
         * @enum {string}
         */
        BookingState: "requested" | "approved" | "declined" | "cancelled" | "done";
        /** BookingSummary */
        BookingSummary: {
            /** Customerlabel */
            customerLabel: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Note */
            note: string | null;
            /** Price */
            price: number;
            /** Service */
            service: string;
            state: components["schemas"]["BookingState"];
        };
        /** BulkApprovalRequest */
        BulkApprovalRequest: {
            /** Completionids */
            completionIds: string[];
        };
        /** BulkApprovalResponse */
        BulkApprovalResponse: {
            /** Approvedcount */
            approvedCount: number;
        };
        /**
         * BusinessApproval
         * @description A pending decision. Only the field that matches kind is not null.
         */
        BusinessApproval: {
            booking: components["schemas"]["BookingSummary"] | null;
            card: components["schemas"]["BusinessCardResponse"] | null;
            /**
             * Childid
             * Format: uuid
             */
            childId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "booking" | "card" | "payment";
            payment: components["schemas"]["InvoiceResponse"] | null;
        };
        /** BusinessCardRequest */
        BusinessCardRequest: {
            color: components["schemas"]["CardColor"];
            icon: components["schemas"]["CardIcon"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Photoid
             * Format: uuid
             */
            photoId: string;
            /** Tagline */
            tagline: string;
        };
        /** BusinessCardResponse */
        BusinessCardResponse: {
            color: components["schemas"]["CardColor"];
            icon: components["schemas"]["CardIcon"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Note */
            note: string | null;
            /**
             * Photoid
             * Format: uuid
             */
            photoId: string;
            state: components["schemas"]["ReviewState"];
            /** Tagline */
            tagline: string;
        };
        /** BusinessDecisionRequest */
        BusinessDecisionRequest: {
            /** Isapproved */
            isApproved: boolean;
            /**
             * Note
             * @default
             */
            note?: string;
        };
        /** BusinessPage */
        BusinessPage: {
            /** Bookings */
            bookings: components["schemas"]["BookingResponse"][];
            business: components["schemas"]["BusinessSummary"] | null;
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** BusinessSummary */
        BusinessSummary: {
            card: components["schemas"]["BusinessCardResponse"];
            /** Earnedamount */
            earnedAmount: number;
            /** Goals */
            goals: components["schemas"]["GoalResponse"][];
            /** Unpaidamount */
            unpaidAmount: number;
        };
        /**
         * CardColor
         * @enum {string}
         */
        CardColor: "ocean" | "forest" | "plum" | "brick" | "midnight" | "berry" | "sunshine" | "tangerine" | "rose" | "lilac" | "sky" | "mint";
        /**
         * CardIcon
         * @enum {string}
         */
        CardIcon: "star" | "car" | "pet" | "plant" | "cake" | "drink" | "art" | "craft" | "book" | "computer" | "bike" | "music";
        /**
         * CelebrationGroup
         * @description Celebrations that play as one. A group of several is a merged celebration.
         */
        CelebrationGroup: {
            /** Celebrations */
            celebrations: components["schemas"]["CelebrationResponse"][];
        };
        /**
         * CelebrationKind
         * @enum {string}
         */
        CelebrationKind: "approval" | "bonus" | "gift" | "paid_job" | "goal" | "milestone" | "payday";
        /** CelebrationResponse */
        CelebrationResponse: {
            /** Amount */
            amount: number | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["CelebrationKind"];
            /** Note */
            note: string | null;
            /** Savedamount */
            savedAmount: number | null;
            /** Streaklength */
            streakLength: number | null;
            /** Title */
            title: string | null;
            /** Tokencount */
            tokenCount: number | null;
        };
        /** ChildBalances */
        ChildBalances: {
            /** Everyday */
            everyday: number;
            /** Savings */
            savings: number;
            /** Tokens */
            tokens: number;
        };
        /** ChildHomeResponse */
        ChildHomeResponse: {
            agenda: components["schemas"]["ChoreAgenda"];
            balances: components["schemas"]["ChildBalances"];
            payday: components["schemas"]["ChildPaydayStatus"];
            streak: components["schemas"]["StreakSummary"];
        };
        /** ChildOverview */
        ChildOverview: {
            balances: components["schemas"]["ChildBalances"];
            child: components["schemas"]["ChildProfile"];
            /** Hasdevice */
            hasDevice: boolean;
            progress: components["schemas"]["ChoreProgress"];
            streak: components["schemas"]["StreakSummary"];
        };
        /** ChildPaydayStatus */
        ChildPaydayStatus: {
            /** Ispayday */
            isPayday: boolean;
            /**
             * Nextpaydayat
             * Format: date-time
             */
            nextPaydayAt: string;
            /** @description This week's line, once it has run */
            paidLine: components["schemas"]["PaydayLineResponse"] | null;
            /** Tokenamount */
            tokenAmount: number;
            /** Tokencount */
            tokenCount: number;
            /** Unpaidtotal */
            unpaidTotal: number;
        };
        /** ChildProfile */
        ChildProfile: {
            avatar: components["schemas"]["Avatar"];
            /** Birthyear */
            birthYear: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Iscompassenabled */
            isCompassEnabled: boolean;
            /** Name */
            name: string;
        };
        /** ChildProfileRequest */
        ChildProfileRequest: {
            avatar: components["schemas"]["Avatar"];
            /** Birthyear */
            birthYear: number;
            /** Name */
            name: string;
        };
        /** ChildSummary */
        ChildSummary: {
            avatar: components["schemas"]["Avatar"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /**
         * ChoreAgenda
         * @description Today's occurrences, earlier pending or rejected ones, and the due dates for offline use.
         */
        ChoreAgenda: {
            /** Occurrences */
            occurrences: components["schemas"]["ChoreOccurrence"][];
            /** Upcoming */
            upcoming: components["schemas"]["UpcomingChore"][];
        };
        /**
         * ChoreIcon
         * @enum {string}
         */
        ChoreIcon: "star" | "bed" | "dishes" | "pet" | "book" | "homework" | "laundry" | "bin" | "recycling" | "plant" | "cleaning" | "toys" | "cooking" | "bath" | "bag" | "music" | "car" | "shopping";
        /** ChoreListResponse */
        ChoreListResponse: {
            /** Chores */
            chores: components["schemas"]["ChoreResponse"][];
        };
        /**
         * ChoreOccurrence
         * @description One chore on one date, for one child.
         */
        ChoreOccurrence: {
            chore: components["schemas"]["ChoreSummary"];
            /** Completionid */
            completionId: string | null;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Note */
            note: string | null;
            /** Photoid */
            photoId: string | null;
            /** Retryuntil */
            retryUntil: string | null;
            state: components["schemas"]["OccurrenceState"];
            /** Takenbychildid */
            takenByChildId: string | null;
        };
        /** ChoreProgress */
        ChoreProgress: {
            /** Donecount */
            doneCount: number;
            /** Totalcount */
            totalCount: number;
        };
        /** ChoreRequest */
        ChoreRequest: {
            /** Childids */
            childIds: string[];
            /**
             * Cyclestartdate
             * @description For fortnightly: the first day of a due week. Defaults to today
             * @default null
             */
            cycleStartDate?: string | null;
            /**
             * Dayofmonth
             * @description For monthly
             * @default 1
             */
            dayOfMonth?: number;
            /** @default star */
            icon?: components["schemas"]["ChoreIcon"];
            /**
             * Isphotorequired
             * @default false
             */
            isPhotoRequired?: boolean;
            /** @default daily */
            recurrence?: components["schemas"]["Recurrence"];
            /** @default everyone */
            sharing?: components["schemas"]["Sharing"];
            /** @default any_time */
            timeOfDay?: components["schemas"]["TimeOfDay"];
            /** Title */
            title: string;
            /** Tokens */
            tokens: number;
            /**
             * Weekdays
             * @description For weekly and fortnightly. 0 is Monday
             * @default []
             */
            weekdays?: number[];
        };
        /** ChoreResponse */
        ChoreResponse: {
            /** Childids */
            childIds: string[];
            /**
             * Cyclestartdate
             * Format: date
             */
            cycleStartDate: string;
            /** Dayofmonth */
            dayOfMonth: number;
            icon: components["schemas"]["ChoreIcon"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isphotorequired */
            isPhotoRequired: boolean;
            /** Nextchildids */
            nextChildIds: string[];
            /**
             * Nextduedate
             * Format: date
             */
            nextDueDate: string;
            recurrence: components["schemas"]["Recurrence"];
            sharing: components["schemas"]["Sharing"];
            timeOfDay: components["schemas"]["TimeOfDay"];
            /** Title */
            title: string;
            /** Tokens */
            tokens: number;
            /** Weekdays */
            weekdays: number[];
        };
        /** ChoreSummary */
        ChoreSummary: {
            icon: components["schemas"]["ChoreIcon"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isphotorequired */
            isPhotoRequired: boolean;
            recurrence: components["schemas"]["Recurrence"];
            sharing: components["schemas"]["Sharing"];
            timeOfDay: components["schemas"]["TimeOfDay"];
            /** Title */
            title: string;
            /** Tokens */
            tokens: number;
        };
        /** CompassAccessRequest */
        CompassAccessRequest: {
            /** Isenabled */
            isEnabled: boolean;
        };
        /**
         * CompassActivity
         * @description A guided activity. The app shows a button for it below the reply.
         * @enum {string}
         */
        CompassActivity: "breathing" | "worry_plan" | "friend_script" | "save_memory";
        /** CompassHistoryPage */
        CompassHistoryPage: {
            /** Hasagreed */
            hasAgreed: boolean;
            /** Items */
            items: components["schemas"]["CompassMessageResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** CompassMessageResponse */
        CompassMessageResponse: {
            activity: components["schemas"]["CompassActivity"] | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isbreaksuggested */
            isBreakSuggested: boolean;
            /** Isclassificationpending */
            isClassificationPending: boolean;
            riskLevel: components["schemas"]["RiskLevel"];
            /** Sealedtext */
            sealedText: string | null;
            sender: components["schemas"]["MessageSender"];
            /** Text */
            text: string | null;
        };
        /** CompletionRequest */
        CompletionRequest: {
            /**
             * Choreid
             * Format: uuid
             */
            choreId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Photoid
             * @default null
             */
            photoId?: string | null;
        };
        /** CompletionResponse */
        CompletionResponse: {
            /** Canundo */
            canUndo: boolean;
            /**
             * Childid
             * Format: uuid
             */
            childId: string;
            /**
             * Choreid
             * Format: uuid
             */
            choreId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Decidedat */
            decidedAt: string | null;
            /** Decidedby */
            decidedBy: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Ispaid */
            isPaid: boolean;
            /** Note */
            note: string | null;
            /** Photoid */
            photoId: string | null;
            state: components["schemas"]["CompletionState"];
            /** Title */
            title: string;
            /** Tokens */
            tokens: number;
        };
        /**
         * CompletionState
         * @enum {string}
         */
        CompletionState: "pending" | "approved" | "rejected";
        /** ConfirmedLine */
        ConfirmedLine: {
            /**
             * Childid
             * Format: uuid
             */
            childId: string;
            /** Gross */
            gross: number;
            /** Interest */
            interest: number;
            /** Saved */
            saved: number;
            /** Tokencount */
            tokenCount: number;
        };
        /** ConsentRequest */
        ConsentRequest: {
            /**
             * Code
             * @example 482193
             */
            code: string;
        };
        /**
         * DayStatus
         * @enum {string}
         */
        DayStatus: "open" | "active" | "pending" | "exempt" | "shielded" | "missed";
        /** DecisionPage */
        DecisionPage: {
            /** Decisions */
            decisions: components["schemas"]["CompletionResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** DecisionRequest */
        DecisionRequest: {
            /**
             * Note
             * @default
             */
            note?: string;
        };
        /** DeviceListResponse */
        DeviceListResponse: {
            /** Devices */
            devices: components["schemas"]["DeviceSummary"][];
        };
        /** DeviceSummary */
        DeviceSummary: {
            avatar: components["schemas"]["Avatar"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Pairedat
             * Format: date-time
             */
            pairedAt: string;
            /** Username */
            userName: string;
        };
        /** EmailRequest */
        EmailRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** EnableRequest */
        EnableRequest: {
            /**
             * Keyid
             * @example 0a0b0c0d
             */
            keyId: string;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /**
             * Code
             * @enum {string}
             */
            code: "already_decided" | "already_in_family" | "booking_closed" | "booking_invoiced" | "booking_limit_reached" | "booking_not_approved" | "business_missing" | "child_limit_reached" | "chore_archived" | "chore_limit_reached" | "chore_not_scheduled" | "chore_taken" | "compass_agreement_required" | "compass_disabled" | "compass_rate_limited" | "completion_decided" | "completion_paid" | "consent_required" | "coparent_limit_reached" | "currency_locked" | "date_in_future" | "date_too_old" | "device_removed" | "email_code_limit_reached" | "family_key_mismatch" | "forbidden" | "goal_limit_reached" | "image_too_large" | "inactive_purchase" | "insufficient_balance" | "internal_error" | "invalid_credentials" | "invalid_email_code" | "invalid_image" | "invalid_pairing" | "invalid_password" | "invalid_pin" | "invalid_purchase" | "invalid_request" | "invoice_state_changed" | "not_found" | "nothing_to_pay" | "password_attempt_limit_reached" | "pause_overlaps" | "payday_already_ran" | "payday_preview_changed" | "photo_required" | "photo_unavailable" | "plaintext_refused" | "private_mode_already_on" | "private_mode_off" | "profile_locked" | "purchase_in_use" | "rate_limited" | "rejection_final" | "request_too_large" | "retry_expired" | "storage_unavailable" | "store_not_configured" | "store_unavailable" | "subscription_lapsed" | "unauthenticated" | "upload_limit_reached";
            /** Details */
            details: {
                [key: string]: string | number;
            };
            /** Fields */
            fields: {
                [key: string]: string;
            };
            /** Message */
            message: string;
        };
        ExportArchive: Record<string, never>;
        /** ExportSummary */
        ExportSummary: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Parentname */
            parentName: string | null;
        };
        /** FamilyPaydayStatus */
        FamilyPaydayStatus: {
            /** Hasrun */
            hasRun: boolean;
            /** Isdue */
            isDue: boolean;
            /** Ispayday */
            isPayday: boolean;
            /**
             * Nextpaydayat
             * Format: date-time
             */
            nextPaydayAt: string;
            /** Total */
            total: number;
        };
        /** FamilyResponse */
        FamilyResponse: {
            /** Autosavepercent */
            autoSavePercent: number;
            /** Children */
            children: components["schemas"]["ChildProfile"][];
            /** Consentedat */
            consentedAt: string | null;
            /** Country */
            country: string;
            /** Currency */
            currency: string;
            /** Currencydecimals */
            currencyDecimals: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Iscurrencylocked */
            isCurrencyLocked: boolean;
            /** Islapsed */
            isLapsed: boolean;
            /** Name */
            name: string;
            /** Paydayweekday */
            paydayWeekday: number;
            /** Privatekeyid */
            privateKeyId: string | null;
            /** Privatemode */
            privateMode: boolean;
            /** Rateamount */
            rateAmount: number;
            /** Ratetokencount */
            rateTokenCount: number;
            /** Timezone */
            timeZone: string;
            /**
             * Trialendsat
             * Format: date-time
             */
            trialEndsAt: string;
        };
        /** FamilySettingsRequest */
        FamilySettingsRequest: {
            /** Autosavepercent */
            autoSavePercent: number;
            /**
             * Country
             * @example GB
             */
            country: string;
            /**
             * Currency
             * @example GBP
             */
            currency: string;
            /** Name */
            name: string;
            /**
             * Paydayweekday
             * @description 0 is Monday
             */
            paydayWeekday: number;
            /** Rateamount */
            rateAmount: number;
            /** Ratetokencount */
            rateTokenCount: number;
            /**
             * Timezone
             * @example Europe/London
             */
            timeZone: string;
        };
        /** FamilySetupRequest */
        FamilySetupRequest: {
            /** Children */
            children: components["schemas"]["NewChildRequest"][];
            settings: components["schemas"]["FamilySettingsRequest"];
        };
        /** GiftRequest */
        GiftRequest: {
            account: components["schemas"]["Account"];
            /** Amount */
            amount: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Sender */
            sender: string;
        };
        /**
         * GoalIcon
         * @enum {string}
         */
        GoalIcon: "star" | "bike" | "game" | "toy" | "book" | "music" | "clothes" | "art" | "pet" | "trip" | "gift" | "tools";
        /**
         * GoalKind
         * @enum {string}
         */
        GoalKind: "personal" | "business";
        /** GoalPositionRequest */
        GoalPositionRequest: {
            /** Index */
            index: number;
        };
        /** GoalPurchaseRequest */
        GoalPurchaseRequest: {
            /** Amount */
            amount: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** GoalRequest */
        GoalRequest: {
            icon: components["schemas"]["GoalIcon"];
            /** Name */
            name: string;
            /** Target */
            target: number;
        };
        /** GoalResponse */
        GoalResponse: {
            icon: components["schemas"]["GoalIcon"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["GoalKind"];
            /** Name */
            name: string;
            /** Remainingpaydaycount */
            remainingPaydayCount: number | null;
            /** Saved */
            saved: number;
            /** Target */
            target: number;
        };
        /**
         * HandOverMethod
         * @enum {string}
         */
        HandOverMethod: "cash" | "transfer" | "jar";
        /** InsightsResponse */
        InsightsResponse: {
            /** Weeks */
            weeks: components["schemas"]["InsightsWeek"][];
        };
        /** InsightsWeek */
        InsightsWeek: {
            /** Chorecount */
            choreCount: number;
            /** Earned */
            earned: number;
            /** Saved */
            saved: number;
            /** Spent */
            spent: number;
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
        };
        /** InvitationSummary */
        InvitationSummary: {
            /** Email */
            email: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** InvoiceItem */
        InvoiceItem: {
            /** Description */
            description: string;
            /** Quantity */
            quantity: number;
            /** Unitprice */
            unitPrice: number;
        };
        /** InvoiceItemRequest */
        InvoiceItemRequest: {
            /** Description */
            description: string;
            /** Quantity */
            quantity: number;
            /** Unitprice */
            unitPrice: number;
        };
        /** InvoiceItemsRequest */
        InvoiceItemsRequest: {
            /** Items */
            items: components["schemas"]["InvoiceItemRequest"][];
        };
        /** InvoicePage */
        InvoicePage: {
            /** Invoices */
            invoices: components["schemas"]["InvoiceResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** InvoiceResponse */
        InvoiceResponse: {
            booking: components["schemas"]["BookingSummary"];
            /** Businessname */
            businessName: string;
            /**
             * Childid
             * Format: uuid
             */
            childId: string;
            color: components["schemas"]["CardColor"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Items */
            items: components["schemas"]["InvoiceItem"][];
            /** Note */
            note: string | null;
            /** Number */
            number: number;
            /** Paidat */
            paidAt: string | null;
            paymentState: components["schemas"]["ReviewState"] | null;
            /** Sentat */
            sentAt: string | null;
            state: components["schemas"]["InvoiceState"];
            /** Tagline */
            tagline: string;
            /** Total */
            total: number;
        };
        /**
         * InvoiceState
         * @enum {string}
         */
        InvoiceState: "draft" | "sent" | "paid" | "void";
        /** InvoiceSummary */
        InvoiceSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: number;
            paymentState: components["schemas"]["ReviewState"] | null;
            state: components["schemas"]["InvoiceState"];
            /** Total */
            total: number;
        };
        /** MarkDoneRequest */
        MarkDoneRequest: {
            /**
             * Choreid
             * Format: uuid
             */
            choreId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /**
         * MemoryKind
         * @enum {string}
         */
        MemoryKind: "gratitude" | "moment";
        /** MemoryPage */
        MemoryPage: {
            /** Items */
            items: components["schemas"]["MemoryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Totalcount */
            totalCount: number | null;
        };
        /** MemoryResponse */
        MemoryResponse: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["MemoryKind"];
            photo: components["schemas"]["PhotoSummary"] | null;
            /** Photonote */
            photoNote: string | null;
            /** Sealedtext */
            sealedText: string | null;
            /** Text */
            text: string | null;
        };
        /**
         * MessageSender
         * @enum {string}
         */
        MessageSender: "child" | "compass";
        /** NewChildRequest */
        NewChildRequest: {
            avatar: components["schemas"]["Avatar"];
            /** Birthyear */
            birthYear: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Pin
             * @example 4821
             */
            pin: string;
        };
        /** NewChoreRequest */
        NewChoreRequest: {
            /** Childids */
            childIds: string[];
            /**
             * Cyclestartdate
             * @description For fortnightly: the first day of a due week. Defaults to today
             * @default null
             */
            cycleStartDate?: string | null;
            /**
             * Dayofmonth
             * @description For monthly
             * @default 1
             */
            dayOfMonth?: number;
            /** @default star */
            icon?: components["schemas"]["ChoreIcon"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Isphotorequired
             * @default false
             */
            isPhotoRequired?: boolean;
            /** @default daily */
            recurrence?: components["schemas"]["Recurrence"];
            /** @default everyone */
            sharing?: components["schemas"]["Sharing"];
            /** @default any_time */
            timeOfDay?: components["schemas"]["TimeOfDay"];
            /** Title */
            title: string;
            /** Tokens */
            tokens: number;
            /**
             * Weekdays
             * @description For weekly and fortnightly. 0 is Monday
             * @default []
             */
            weekdays?: number[];
        };
        /** NewGoalRequest */
        NewGoalRequest: {
            icon: components["schemas"]["GoalIcon"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** @default personal */
            kind?: components["schemas"]["GoalKind"];
            /** Name */
            name: string;
            /** Target */
            target: number;
        };
        /** NewInvoiceRequest */
        NewInvoiceRequest: {
            /**
             * Bookingid
             * Format: uuid
             */
            bookingId: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Items */
            items: components["schemas"]["InvoiceItemRequest"][];
        };
        /** NewMemoryRequest */
        NewMemoryRequest: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["MemoryKind"];
            /**
             * Photoid
             * @default null
             */
            photoId?: string | null;
            /**
             * Sealedtext
             * @default null
             */
            sealedText?: string | null;
            /**
             * Text
             * @default null
             */
            text?: string | null;
        };
        /** OccurrenceListResponse */
        OccurrenceListResponse: {
            /** Occurrences */
            occurrences: components["schemas"]["ChoreOccurrence"][];
        };
        /**
         * OccurrenceState
         * @enum {string}
         */
        OccurrenceState: "open" | "pending" | "approved" | "rejected" | "taken";
        /** OpenAlerts */
        OpenAlerts: {
            /** Items */
            items: components["schemas"]["AlertSummary"][];
            /** Totalcount */
            totalCount: number;
        };
        /** PairingClaimRequest */
        PairingClaimRequest: {
            /**
             * Code
             * @example 482193
             */
            code: string;
            /**
             * Devicename
             * @default Phone
             */
            deviceName?: string;
            /**
             * Pin
             * @example 4821
             */
            pin: string;
        };
        /** PairingClaimResponse */
        PairingClaimResponse: {
            /** Accesstoken */
            accessToken: string;
            child: components["schemas"]["ChildSummary"];
            /** Country */
            country: string;
            /** Devicesecret */
            deviceSecret: string;
            /** Refreshtoken */
            refreshToken: string;
        };
        /** PairingCodeRequest */
        PairingCodeRequest: {
            /**
             * Childid
             * Format: uuid
             */
            childId: string;
        };
        /** PairingCodeResponse */
        PairingCodeResponse: {
            /** Code */
            code: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** ParentDetail */
        ParentDetail: {
            /** Displayname */
            displayName: string;
            /** Email */
            email: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["ParentRole"];
        };
        /** ParentHomeResponse */
        ParentHomeResponse: {
            alerts: components["schemas"]["OpenAlerts"];
            approvals: components["schemas"]["ApprovalCounts"];
            /** Children */
            children: components["schemas"]["ChildOverview"][];
            /** Familystreaklength */
            familyStreakLength: number;
            /** Haschores */
            hasChores: boolean;
            payday: components["schemas"]["FamilyPaydayStatus"];
        };
        /** ParentListResponse */
        ParentListResponse: {
            /** Invitations */
            invitations: components["schemas"]["InvitationSummary"][];
            /** Parents */
            parents: components["schemas"]["ParentDetail"][];
        };
        /**
         * ParentRole
         * @enum {string}
         */
        ParentRole: "owner" | "coparent";
        /** ParentSummary */
        ParentSummary: {
            /** Displayname */
            displayName: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["ParentRole"];
        };
        /** PasswordChangeRequest */
        PasswordChangeRequest: {
            /** Newpassword */
            newPassword: string;
            /** Password */
            password: string;
        };
        /** PasswordRequest */
        PasswordRequest: {
            /** Password */
            password: string;
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /**
             * Code
             * @example 482193750264
             */
            code: string;
            /** Devicename */
            deviceName: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /** PauseStartDates */
        PauseStartDates: {
            /**
             * Earliest
             * Format: date
             */
            earliest: string;
            /**
             * Latest
             * Format: date
             */
            latest: string;
        };
        /** PaydayExtrasRequest */
        PaydayExtrasRequest: {
            /** Allowance */
            allowance: number;
            /**
             * Interestbasispoints
             * @description 100 is 1% a week
             */
            interestBasisPoints: number;
        };
        /** PaydayExtrasResponse */
        PaydayExtrasResponse: {
            /** Allowance */
            allowance: number;
            /** Interestbasispoints */
            interestBasisPoints: number;
            /** Savings */
            savings: number;
        };
        /** PaydayLineResponse */
        PaydayLineResponse: {
            /** Allowance */
            allowance: number;
            /**
             * Childid
             * Format: uuid
             */
            childId: string;
            /** Gross */
            gross: number;
            /** Interest */
            interest: number;
            /** Net */
            net: number;
            /** Saved */
            saved: number;
            /** Tokencount */
            tokenCount: number;
            /** Total */
            total: number;
        };
        /** PaydayPreview */
        PaydayPreview: {
            /** Hasrun */
            hasRun: boolean;
            lastMethod: components["schemas"]["HandOverMethod"] | null;
            /** Lines */
            lines: components["schemas"]["PaydayLineResponse"][];
            /**
             * Nextpaydayat
             * Format: date-time
             */
            nextPaydayAt: string;
            /** Pendingchorecount */
            pendingChoreCount: number;
            /** Total */
            total: number;
        };
        /** PaydayRunPage */
        PaydayRunPage: {
            /** Items */
            items: components["schemas"]["PaydayRunResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PaydayRunResponse */
        PaydayRunResponse: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Lines */
            lines: components["schemas"]["PaydayLineResponse"][];
            method: components["schemas"]["HandOverMethod"];
            /** Total */
            total: number;
            /**
             * Weekof
             * Format: date
             */
            weekOf: string;
        };
        /**
         * PhotoApproval
         * @description An entry's photo as a parent sees it, without the entry's text. id is the entry's.
         */
        PhotoApproval: {
            /**
             * Childid
             * Format: uuid
             */
            childId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            photo: components["schemas"]["PhotoSummary"];
        };
        /**
         * PhotoContext
         * @enum {string}
         */
        PhotoContext: "chore" | "memory" | "business";
        /**
         * PhotoState
         * @enum {string}
         */
        PhotoState: "pending" | "approved" | "rejected";
        /** PhotoSummary */
        PhotoSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            state: components["schemas"]["PhotoState"];
        };
        /** PhotoUploadRequest */
        PhotoUploadRequest: {
            context: components["schemas"]["PhotoContext"];
            /**
             * File
             * Format: binary
             */
            file: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** PinRequest */
        PinRequest: {
            /**
             * Pin
             * @example 4821
             */
            pin: string;
        };
        /** PlaintextBatchResponse */
        PlaintextBatchResponse: {
            /** Records */
            records: components["schemas"]["PlaintextRecord"][];
        };
        /** PlaintextRecord */
        PlaintextRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "memory" | "message";
            /** Text */
            text: string;
        };
        /** PrivateModeProgress */
        PrivateModeProgress: {
            /** Plaintextcount */
            plaintextCount: number;
        };
        /** PurchaseRequest */
        PurchaseRequest: {
            /**
             * Reference
             * @description The App Store's transaction id or Google Play's purchase token
             */
            reference: string;
            store: components["schemas"]["Store"];
        };
        /** PurchaseSummary */
        PurchaseSummary: {
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Productid */
            productId: string;
            store: components["schemas"]["Store"];
            /** Willrenew */
            willRenew: boolean;
        };
        /** PushTokenRequest */
        PushTokenRequest: {
            /** Token */
            token: string;
        };
        /**
         * Recurrence
         * @enum {string}
         */
        Recurrence: "once" | "daily" | "weekly" | "fortnightly" | "monthly";
        /** RefreshRequest */
        RefreshRequest: {
            /**
             * Devicesecret
             * @default null
             */
            deviceSecret?: string | null;
            /** Refreshtoken */
            refreshToken: string;
        };
        /** ReplaceKeyRequest */
        ReplaceKeyRequest: {
            /**
             * Keyid
             * @example 0a0b0c0d
             */
            keyId: string;
            /** Password */
            password: string;
        };
        /** ReplyReportRequest */
        ReplyReportRequest: {
            reason: components["schemas"]["ReportReason"];
        };
        /**
         * ReportReason
         * @enum {string}
         */
        ReportReason: "upsetting" | "wrong" | "confusing";
        /**
         * ReviewState
         * @enum {string}
         */
        ReviewState: "pending" | "approved" | "rejected";
        /**
         * RiskCategory
         * @enum {string}
         */
        RiskCategory: "self_harm" | "abuse" | "grooming" | "violence" | "running_away" | "medical" | "eating" | "bullying" | "friend_at_risk";
        /**
         * RiskLevel
         * @enum {string}
         */
        RiskLevel: "none" | "watch" | "urgent";
        /** RunPaydayRequest */
        RunPaydayRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Lines
             * @description The lines that the preview showed
             */
            lines: components["schemas"]["ConfirmedLine"][];
            method: components["schemas"]["HandOverMethod"];
        };
        /** SavingsPoint */
        SavingsPoint: {
            /** Balance */
            balance: number;
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
        };
        /** SealedBatchRequest */
        SealedBatchRequest: {
            /** Records */
            records: components["schemas"]["SealedRecord"][];
        };
        /** SealedRecord */
        SealedRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "memory" | "message";
            /**
             * Sealedtext
             * @example pg1.00000000.AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA
             */
            sealedText: string;
        };
        /** SealedReplyRequest */
        SealedReplyRequest: {
            /**
             * Sealedtext
             * @example pg1.00000000.AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA
             */
            sealedText: string;
        };
        /** SeenCelebrationsRequest */
        SeenCelebrationsRequest: {
            /** Celebrationids */
            celebrationIds: string[];
        };
        /** SessionResponse */
        SessionResponse: {
            /**
             * Deviceid
             * Format: uuid
             */
            deviceId: string;
            /** Email */
            email: string | null;
            family: components["schemas"]["FamilyResponse"] | null;
            /** Parents */
            parents: components["schemas"]["ParentSummary"][];
        };
        /**
         * Sharing
         * @enum {string}
         */
        Sharing: "everyone" | "rotation" | "first_come";
        /** SignInRequest */
        SignInRequest: {
            /** Devicename */
            deviceName: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /** SignInResponse */
        SignInResponse: {
            /** Accesstoken */
            accessToken: string;
            parent: components["schemas"]["ParentSummary"];
            /** Refreshtoken */
            refreshToken: string;
        };
        /** SignOutRequest */
        SignOutRequest: {
            /** Token */
            token: string;
        };
        /** SignUpRequest */
        SignUpRequest: {
            /**
             * Code
             * @example 482193
             */
            code: string;
            /** Devicename */
            deviceName: string;
            /** Displayname */
            displayName: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /** SnapshotList */
        SnapshotList: {
            /** Items */
            items: components["schemas"]["SnapshotResponse"][];
        };
        /**
         * SnapshotMood
         * @enum {string}
         */
        SnapshotMood: "low" | "mixed" | "good";
        /**
         * SnapshotOverview
         * @description mood_trend has one entry a week, oldest first, and ends with the week of snapshot.
         */
        SnapshotOverview: {
            /** Moodtrend */
            moodTrend: (components["schemas"]["SnapshotMood"] | null)[];
            snapshot: components["schemas"]["SnapshotResponse"];
        };
        /** SnapshotResponse */
        SnapshotResponse: {
            /**
             * Childid
             * Format: uuid
             */
            childId: string;
            /** Conversationstarter */
            conversationStarter: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            mood: components["schemas"]["SnapshotMood"] | null;
            /** Summary */
            summary: string;
            /**
             * Weekof
             * Format: date
             */
            weekOf: string;
        };
        /** SpendRequest */
        SpendRequest: {
            /** @default everyday */
            account?: components["schemas"]["Account"];
            /** Amount */
            amount: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Note */
            note: string;
        };
        /**
         * Store
         * @enum {string}
         */
        Store: "app_store" | "google_play";
        /** StreakDaySummary */
        StreakDaySummary: {
            /**
             * Date
             * Format: date
             */
            date: string;
            status: components["schemas"]["DayStatus"];
        };
        /** StreakDetails */
        StreakDetails: {
            /**
             * Firstdate
             * Format: date
             */
            firstDate: string;
            /** Maxshieldcount */
            maxShieldCount: number;
            /** Milestones */
            milestones: number[];
            /**
             * Monthdays
             * @description The month's days to today
             */
            monthDays: components["schemas"]["StreakDaySummary"][];
            pauseStartDates: components["schemas"]["PauseStartDates"];
            /**
             * Pauses
             * @description Current and planned pauses
             */
            pauses: components["schemas"]["StreakPauseResponse"][];
            summary: components["schemas"]["StreakSummary"];
        };
        /**
         * StreakNotice
         * @description A shield or a reset in the past week, with no active day after it.
         */
        StreakNotice: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "shield_used" | "reset";
            /**
             * Length
             * @description The streak that was kept or that ended
             */
            length: number;
        };
        /** StreakPauseRequest */
        StreakPauseRequest: {
            /** Daycount */
            dayCount: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
        };
        /** StreakPauseResponse */
        StreakPauseResponse: {
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
        };
        /** StreakSummary */
        StreakSummary: {
            /** Bestlength */
            bestLength: number;
            /**
             * Daysuntilshield
             * @description Null at the shield limit
             */
            daysUntilShield: number | null;
            /** Familylength */
            familyLength: number;
            /** Ispaused */
            isPaused: boolean;
            /** Length */
            length: number;
            /** Nextmilestone */
            nextMilestone: number | null;
            notice: components["schemas"]["StreakNotice"] | null;
            /** Reachedmilestonecount */
            reachedMilestoneCount: number;
            /** Shieldcount */
            shieldCount: number;
            /**
             * Today
             * Format: date
             */
            today: string;
            /**
             * Week
             * @description Monday to Sunday
             */
            week: components["schemas"]["StreakDaySummary"][];
        };
        /** SubscriptionResponse */
        SubscriptionResponse: {
            /** Configuredstores */
            configuredStores: components["schemas"]["Store"][];
            /** Deletionscheduledat */
            deletionScheduledAt: string | null;
            purchase: components["schemas"]["PurchaseSummary"] | null;
            status: components["schemas"]["SubscriptionStatus"];
            /** Trialdaysleft */
            trialDaysLeft: number;
        };
        /**
         * SubscriptionStatus
         * @enum {string}
         */
        SubscriptionStatus: "trial" | "active" | "lapsed";
        /** TalkRequest */
        TalkRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recipientid
             * Format: uuid
             */
            recipientId: string;
        };
        /**
         * TimeOfDay
         * @enum {string}
         */
        TimeOfDay: "morning" | "afternoon" | "evening" | "any_time";
        /** TokenResponse */
        TokenResponse: {
            /** Accesstoken */
            accessToken: string;
            /** Refreshtoken */
            refreshToken: string;
        };
        /** @enum {string} */
        Topic: "approvals" | "bank" | "business" | "celebrations" | "chores" | "compass" | "devices" | "family" | "memories" | "payday" | "privacy" | "streaks" | "wellbeing";
        /** TransactionResponse */
        TransactionResponse: {
            account: components["schemas"]["Account"];
            /** Amount */
            amount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            method: components["schemas"]["HandOverMethod"] | null;
            /** Note */
            note: string | null;
            type: components["schemas"]["TransactionType"];
        };
        /**
         * TransactionType
         * @enum {string}
         */
        TransactionType: "payday" | "autosave" | "allowance" | "interest" | "gift" | "invoice" | "transfer" | "spend" | "adjustment";
        /** TransferRequest */
        TransferRequest: {
            /** Amount */
            amount: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            toAccount: components["schemas"]["Account"];
        };
        /** UnlockRequest */
        UnlockRequest: {
            /** Devicesecret */
            deviceSecret: string;
            /**
             * Pin
             * @example 4821
             */
            pin: string;
        };
        /** UnseenCelebrationsResponse */
        UnseenCelebrationsResponse: {
            /** Groups */
            groups: components["schemas"]["CelebrationGroup"][];
        };
        /** UnseenExportResponse */
        UnseenExportResponse: {
            export: components["schemas"]["ExportSummary"] | null;
        };
        /** UpcomingChore */
        UpcomingChore: {
            chore: components["schemas"]["ChoreSummary"];
            /** Dates */
            dates: string[];
        };
        /** WellbeingResponse */
        WellbeingResponse: {
            /** Openalertcount */
            openAlertCount: number;
            /** Openalerts */
            openAlerts: components["schemas"]["AlertResponse"][];
            /** Snapshots */
            snapshots: components["schemas"]["SnapshotOverview"][];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["AccountRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_coparent_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PasswordRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PasswordChangeRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_chore_agenda: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChoreAgenda"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_alerts: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_alert: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                alert_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_alert_handled: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                alert_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_approval_queue: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApprovalQueueResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    accept_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reset_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_password_reset_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["EmailRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_tokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["RefreshRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_parent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SignOutRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_up_parent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_sign_up_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["EmailRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_parent_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PasswordRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_booking: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BookingRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingSummary"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_booking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                booking_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    decide_booking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                booking_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BusinessDecisionRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_business_card: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BusinessCardRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BusinessCardResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    decide_business_card: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                business_card_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BusinessDecisionRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_unseen_celebrations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnseenCelebrationsResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_celebrations_seen: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SeenCelebrationsRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_child: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["NewChildRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChildProfile"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_child: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ChildProfileRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_adjustment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["AdjustmentRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransactionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_bank_page: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BankPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    award_bonus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BonusRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BonusResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_business: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BusinessPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_compass_access: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CompassAccessRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_chore_done: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["MarkDoneRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompletionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_child: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PasswordRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_child: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PasswordRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": components["schemas"]["ExportArchive"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_gift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["GiftRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransactionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_goal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["NewGoalRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_insights: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsightsResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_invoices: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvoicePage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_markable_occurrences: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OccurrenceListResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_payday_extras: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaydayExtrasResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_payday_extras: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PaydayExtrasRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reset_pin: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PinRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_snapshots: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SnapshotList"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_spend: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SpendRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransactionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_streak: {
        parameters: {
            query?: {
                month?: string | null;
            };
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StreakDetails"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_streak_pause: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["StreakPauseRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StreakPauseResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    end_streak_pause: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
                streak_pause_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_transfer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                child_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TransferRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransactionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_chores: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChoreListResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_chore: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["NewChoreRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChoreResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_chore: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                chore_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ChoreRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChoreResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    archive_chore: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                chore_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    agree_to_compass_notice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_compass_messages: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompassHistoryPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    report_compass_reply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                compass_reply_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ReplyReportRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    seal_compass_reply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                compass_reply_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SealedReplyRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_completion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CompletionRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompletionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approve_completions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BulkApprovalRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkApprovalResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    withdraw_completion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                completion_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approve_completion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                completion_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DecisionRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompletionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reject_completion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                completion_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DecisionRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompletionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    undo_completion_decision: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                completion_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_consent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ConsentRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    withdraw_consent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_consent_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_coparent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coparent_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PasswordRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_recent_decisions: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DecisionPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_devices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceListResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_device: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                device_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_exports_seen: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_unseen_export: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnseenExportResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_family: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["FamilySettingsRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_up_family: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["FamilySetupRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FamilyResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_family: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PasswordRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_goal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                goal_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["GoalRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_goal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                goal_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    move_goal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                goal_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["GoalPositionRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    purchase_goal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                goal_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["GoalPurchaseRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransactionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_child_home: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChildHomeResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_parent_home: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ParentHomeResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    invite_coparent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["EmailRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_invoice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["NewInvoiceRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvoiceResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_invoice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invoice_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvoiceResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_invoice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invoice_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["InvoiceItemsRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_invoice_paid: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invoice_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    decide_invoice_payment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invoice_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BusinessDecisionRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    report_invoice_payment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invoice_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_invoice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invoice_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    void_invoice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invoice_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoUploadRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoSummary"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photo_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_photo_thumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photo_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_memories: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemoryPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_memory: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["NewMemoryRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemoryResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pick_random_memory: {
        parameters: {
            query?: {
                excludedId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemoryResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_memory: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                memory_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approve_memory_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                memory_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DecisionRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reject_memory_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                memory_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DecisionRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    claim_pairing_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PairingClaimRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PairingClaimResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_pairing_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PairingCodeRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PairingCodeResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unlock_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["UnlockRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_family_parents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ParentListResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_payday_preview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaydayPreview"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_payday_runs: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaydayRunPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    run_payday: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["RunPaydayRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaydayRunResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_private_mode_progress: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrivateModeProgress"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    disable_private_mode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PasswordRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    enable_private_mode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["EnableRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_plaintext_records: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaintextBatchResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    replace_family_key: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ReplaceKeyRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    store_sealed_records: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SealedBatchRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_push_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PushTokenRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_subscription: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubscriptionResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_store_purchase: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PurchaseRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_talk_request: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TalkRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_wellbeing: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WellbeingResponse"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
